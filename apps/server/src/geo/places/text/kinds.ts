// Kinds of place that people ask for without knowing a name.
import { cheapest } from "../collections";
import { toWords } from "./words";

/** Each line has the map's tags, then what people type. The first word also names an unnamed one. */
const TABLE = `
  aeroway=aerodrome: Airport, aeroporto, aeropuerto, aéroport, Flughafen, flygplats, lufthavn, luchthaven, lotnisko, havalimanı, аэропорт, 机场, 空港, مطار
  railway=station railway=halt: Station, train station, railway station, train, estação, estación, estació, gare, stazione, Bahnhof, tågstation, järnvägsstation, dworzec, вокзал, станция, 火车站, 駅
  amenity=bus_station: Bus station, coach station, rodoviária, estación de autobuses, gare routière, autostazione, Busbahnhof, busstation, автовокзал
  highway=bus_stop: Bus stop, paragem, parada, arrêt de bus, fermata, Bushaltestelle, Haltestelle, hållplats, bushalte, przystanek, остановка
  amenity=ferry_terminal: Ferry terminal, ferry, traghetto, Fähre, färja, veerboot, паром
  amenity=hospital healthcare=hospital: Hospital, emergency room, hôpital, ospedale, Krankenhaus, Spital, sjukhus, sykehus, ziekenhuis, szpital, hastane, больница, 医院, 病院, مستشفى
  amenity=clinic amenity=doctors: Clinic, doctor, clínica, centro de saúde, centro de salud, clinique, médecin, médico, Arzt, Klinik, vårdcentral, huisarts, przychodnia, поликлиника
  amenity=dentist: Dentist, dentista, dentiste, Zahnarzt, tandläkare, tandarts, стоматология
  amenity=pharmacy healthcare=pharmacy: Pharmacy, pharmacies, chemist, drugstore, farmácia, pharmacie, Apotheke, apotek, apotheek, apteka, eczane, аптека, 药店, 薬局, صيدلية
  amenity=veterinary: Vet, veterinarian, veterinário, vétérinaire, Tierarzt, veterinär, dierenarts, ветеринар
  amenity=police: Police, police station, polícia, polizia, Polizei, polis, politie, policja, полиция
  amenity=post_office: Post office, correios, correos, bureau de poste, ufficio postale, Postamt, postkontor, postkantoor, poczta, почта
  amenity=townhall: Town hall, city hall, câmara municipal, ayuntamiento, mairie, municipio, Rathaus, stadshus, stadhuis, ratusz
  amenity=bank: Bank, banco, banque, banca, банк
  amenity=atm: ATM, cash machine, multibanco, cajero, bancomat, Geldautomat, bankomat, банкомат
  amenity=fuel: Petrol station, gas station, petrol, fuel, posto de gasolina, gasolinera, station-service, benzinaio, Tankstelle, bensinstation, tankstation, заправка, АЗС
  shop=supermarket: Supermarket, grocery store, groceries, supermercado, supermarché, supermercato, Supermarkt, mataffär, супермаркет, 超市
  shop=mall: Shopping centre, shopping center, shopping mall, mall, centro comercial, centre commercial, centro commerciale, Einkaufszentrum, köpcentrum, торговый центр
  shop=doityourself shop=hardware: Hardware store, DIY store, ferretería, Baumarkt, byggvaruhus, bouwmarkt
  shop=bakery: Bakery, padaria, panadería, boulangerie, panetteria, Bäckerei, bageri, bakkerij, piekarnia, пекарня
  tourism=hotel tourism=motel: Hotel, albergo, hotell, otel, отель, гостиница, 酒店, فندق
  tourism=hostel: Hostel, albergue, ostello, Jugendherberge, vandrarhem, хостел
  amenity=restaurant: Restaurant, restaurante, ristorante, restaurang, restauracja, ресторан
  amenity=cafe: Café, coffee, coffee shop, cafetería, caffè, kafé, kawiarnia, кафе
  amenity=bar amenity=pub: Bar, pub, Kneipe, бар
  amenity=cinema: Cinema, movie theater, cine, Kino, biograf, bioscoop, кинотеатр
  amenity=theatre: Theatre, theater, teatro, teater, teatr, театр
  tourism=museum: Museum, museu, museo, musée, muzeum, музей
  amenity=library: Library, biblioteca, bibliothèque, Bibliothek, bibliotek, библиотека
  amenity=school: School, escola, escuela, école, scuola, Schule, skola, szkoła, школа
  amenity=university: University, universidade, universidad, université, università, Universität, universitet, университет
  leisure=stadium: Stadium, estádio, stade, stadio, Stadion, стадион`;

export interface Kind {
  /** Its line in the table. A built region holds these, so changing them needs a new build format. */
  id: number;
  title: string;
  /** Folded words, parted by spaces. */
  phrases: string[];
  tags: string[];
}

export const KINDS = TABLE.trim()
  .split(/\n\s*/)
  .map((line, id): Kind => {
    const [tags = "", words = ""] = line.split(": ");
    const names = words.split(", ");
    const phrases = names.map((name) => toWords(name).join(" "));
    return { id, title: names[0] ?? "", phrases, tags: tags.split(" ") };
  });

const BY_TAG = new Map(KINDS.flatMap((kind) => kind.tags.map((tag) => [tag, kind])));
const KEYS = new Set([...BY_TAG.keys()].map((tag) => tag.replace(/=.*/, "")));

export function kindOf(tags: Record<string, string | undefined>) {
  for (const key of KEYS) {
    const kind = tags[key] && BY_TAG.get(`${key}=${tags[key]}`);
    if (kind) return kind;
  }
  return undefined;
}

const FILLER =
  /\b(?:the|an?|nearest|closest|nearby|near me|near|in|em|en|i|mais proxim[ao]|mas cercan[ao]|nachste[rs]?|narmaste)\b|ближайш\S+|рядом/g;
const SHORTEST_PREFIX = 4;

/** The kind that a text starts or ends with, and the rest, which says where. */
export function readKind(text: string) {
  const typed = toWords(toWords(text).join(" ").replace(FILLER, "")).join(" ");
  const readings = KINDS.flatMap((kind) =>
    kind.phrases.flatMap((phrase) => {
      for (const form of [phrase, `${phrase}s`]) {
        if (`${typed} `.startsWith(`${form} `))
          return { kind, rest: typed.slice(form.length), isWhole: true };
        if (typed.endsWith(` ${form}`))
          return { kind, rest: typed.slice(0, -form.length), isWhole: true };
      }
      const isBegun = typed.length >= SHORTEST_PREFIX && phrase.startsWith(typed);
      return isBegun ? { kind, rest: "", isWhole: false } : [];
    }),
  );
  // The longest phrase wins: a "bus station" is no station near a bus.
  return cheapest(readings, ({ rest, isWhole }) => rest.length + (isWhole ? 0 : 1));
}
