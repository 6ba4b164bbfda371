// Valhalla heeds a road's dates only where it knows the time zone, which its builder reads from a
// SpatiaLite file. This one puts the whole globe in UTC, so a date means just what a request says.
import Database from "better-sqlite3";

const WGS_84 = 4326;
const POLYGON = 3;

export function writeTimeZoneFile(path: string) {
  const db = new Database(path);
  // Declared only so that the schema can name them. The builder has SpatiaLite's own.
  // @ts-expect-error The typings lack the documented form that takes a factory.
  db.table("VirtualSpatialIndex", () => ({ columns: ["f_table_name"], *rows() {} }));
  db.function("BuildMbr", { deterministic: true, varargs: true }, () => null);
  db.exec(`
    CREATE TABLE tz_world (tzid TEXT, geom AS (BuildMbr(-180, -90, 180, 90, ${WGS_84})));
    INSERT INTO tz_world VALUES ('Etc/UTC');
    CREATE TABLE geometry_columns (
      f_table_name, f_geometry_column, geometry_type, coord_dimension, srid, spatial_index_enabled
    );
    INSERT INTO geometry_columns VALUES ('tz_world', 'geom', ${POLYGON}, 2, ${WGS_84}, 1);
    CREATE VIRTUAL TABLE idx_tz_world_geom USING rtree(pkid, xmin, xmax, ymin, ymax);
    INSERT INTO idx_tz_world_geom VALUES (1, -180, 180, -90, 90);
    CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex()`);
  db.close();
}
