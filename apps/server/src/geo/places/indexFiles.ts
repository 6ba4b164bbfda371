// v8.deserialize() would copy most arrays and still keep the whole file in memory for the others.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Deserializer, Serializer } from "node:v8";

const fileOf = (dir: string, name: string) => join(dir, `${name}.index`);

export function writeIndex(dir: string, name: string, index: unknown) {
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(index);
  writeFileSync(fileOf(dir, name), serializer.releaseBuffer());
}

export function readIndex(dir: string, name: string): unknown {
  const deserializer = new Deserializer(readFileSync(fileOf(dir, name)));
  deserializer.readHeader();
  return deserializer.readValue();
}
