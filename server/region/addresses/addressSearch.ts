import { metresBetween } from "@domain/geometry";
import type { Place } from "@domain/place";
import MiniSearch, { type Query, type SearchResult } from "minisearch";

import type { IGazetteerEntry, TDoor } from "./gazetteer";
import { isNumber, isStreetKind, wordsOf } from "./words";

const MAX_RESULTS = 8;
const MAX_CANDIDATES = 200;
const MAX_QUERY_CHARACTERS = 200;
const MAX_QUERY_WORDS = 12;
/** A shorter word with one letter changed is simply another word. */
const MIN_FUZZY_LENGTH = 4;
const POSTCODE = /^\d{5}$/;
/** Results with one name and nearer than this are the same place, mapped twice. */
const SAME_PLACE_M = 100;

const POINTS = {
  wordInName: 10,
  nearWordInName: 6,
  wordInTown: 4,
  streetKind: 4,
  nameWordNotAsked: -3,
  street: 2,
  exactDoor: 5,
};

interface IMatch {
  place: Place;
  points: number;
}

function indexEntries(entries: IGazetteerEntry[]): MiniSearch {
  const index = new MiniSearch({
    fields: ["name", "town"],
    tokenize: wordsOf,
    processTerm: (word) => word,
    searchOptions: { tokenize: (word) => [word], boost: { name: 3 } },
  });
  index.addAll(
    entries.map(({ name, aliases, locality, towns }, id) => ({
      id,
      name: [name, ...aliases].join(" "),
      town: [locality, ...towns].join(" "),
    })),
  );
  return index;
}

/** The word with one letter wrong, added or missing, two letters swapped, or its end left off. */
function withOneTypo(word: string): Query {
  if (word.length < MIN_FUZZY_LENGTH || isNumber(word)) return word;
  const swaps = [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );
  return { combineWith: "OR", queries: [{ queries: [word], fuzzy: 1, prefix: true }, ...swaps] };
}

/** 0 for the very door. A number on the other side of the street counts as a little farther. */
function gapTo([number]: TDoor, wanted: string): number {
  if (wordsOf(number).join("") === wanted) return 0;
  const difference = Math.abs(parseInt(number) - parseInt(wanted));
  return 1 + difference + (difference % 2) * 2;
}

function closestDoor(doors: TDoor[], wanted: string): TDoor | undefined {
  const gaps = doors.map((door) => gapTo(door, wanted));
  return doors[gaps.indexOf(Math.min(...gaps))];
}

/** The first number that is not part of the street's name, as in "Calle 8 de Marzo 8". */
function houseNumberIn(asked: string[], names: string[][]): string | undefined {
  const inName = new Set(names.flat());
  return asked.find((word) => isNumber(word) && !inName.delete(word));
}

function namePoints(name: string[], asked: string[], found: string[]): number {
  let points = 0;
  for (const word of new Set(name)) {
    if (isStreetKind(word)) points += asked.includes(word) ? POINTS.streetKind : 0;
    else if (asked.includes(word)) points += POINTS.wordInName;
    else points += found.includes(word) ? POINTS.nearWordInName : POINTS.nameWordNotAsked;
  }
  return points;
}

function toMatch(entry: IGazetteerEntry, asked: string[], { match }: SearchResult): IMatch[] {
  const found = Object.keys(match);
  const inTownOnly = found.filter((word) => !match[word].includes("name"));
  if (inTownOnly.length === found.length) return [];

  const { name, locality, lat, lon } = entry;
  const names = [name, ...entry.aliases].map(wordsOf);
  const number = houseNumberIn(asked, names);
  const door = number ? closestDoor(entry.doors, number) : undefined;
  const points =
    Math.max(...names.map((each) => namePoints(each, asked, found))) +
    inTownOnly.filter((word) => asked.includes(word)).length * POINTS.wordInTown +
    (entry.isStreet ? POINTS.street : 0) +
    (door && number ? POINTS.exactDoor / Math.sqrt(1 + gapTo(door, number)) : 0);
  const place = door
    ? { name: `${name} ${door[0]}`, locality, lat: door[1], lon: door[2] }
    : { name, locality, lat, lon };
  return [{ place, points }];
}

function bestPlaces(matches: IMatch[]): Place[] {
  const places: Place[] = [];
  for (const { place } of matches.sort((a, b) => b.points - a.points)) {
    const isRepeat = places.some(
      (other) => other.name === place.name && metresBetween(other, place) < SAME_PLACE_M,
    );
    if (!isRepeat && places.push(place) === MAX_RESULTS) break;
  }
  return places;
}

export function createAddressSearch(entries: IGazetteerEntry[]): (query: string) => Place[] {
  const index = indexEntries(entries);

  const search = (asked: string[]): Place[] => {
    const telling = asked.filter((word) => !isNumber(word) && !isStreetKind(word));
    const required = telling.length > 0 ? telling : asked;
    if (required.length === 0) return [];
    const results = index.search({ combineWith: "AND", queries: required.map(withOneTypo) });
    return bestPlaces(
      results
        .slice(0, MAX_CANDIDATES)
        .flatMap((result) => toMatch(entries[result.id], asked, result)),
    );
  };

  return (query) => {
    const asked = wordsOf(query.slice(0, MAX_QUERY_CHARACTERS))
      .filter((word) => !POSTCODE.test(word))
      .slice(0, MAX_QUERY_WORDS);
    const places = search(asked);
    // What follows the house number may be a floor, a door, or a town that the map does not name.
    const numberAt = asked.findIndex(isNumber);
    return places.length === 0 && numberAt > 0 ? search(asked.slice(0, numberAt + 1)) : places;
  };
}
