import { deserialize, serialize } from "node:v8";
import { crc32 } from "node:zlib";

import type { Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";

import type { IGraph, IProfile, ISpot } from "./graph";
import type { INearestTable } from "./nearestTable";
import type { IPieceIndex } from "./query/snap";

export interface IStoredProfile extends IProfile {
  /** By ATM; undefined where this walker cannot get near it. */
  atmSpots: (ISpot | undefined)[];
  nearest: INearestTable;
}

export interface IStoredNetwork {
  graph: IGraph;
  pieces: IPieceIndex;
  atms: Position[];
  ordinary: IStoredProfile;
  stepFree: IStoredProfile;
}

const MAGIC = "WALK";
/** Raise it whenever the stored shapes or their meaning change. */
const FORMAT_VERSION = 2;
const VERSION_AT = 4;
const CHECKSUM_AT = 8;
const HEADER_BYTES = 16;

export function packNetwork(network: IStoredNetwork): Uint8Array {
  const body = serialize(network);
  const header = Buffer.alloc(HEADER_BYTES);
  header.write(MAGIC, "latin1");
  header.writeUInt32LE(FORMAT_VERSION, VERSION_AT);
  header.writeUInt32LE(crc32(body), CHECKSUM_AT);
  return Buffer.concat([header, body]);
}

export function unpackNetwork(bytes: Uint8Array): IStoredNetwork {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (file.length < HEADER_BYTES || file.toString("latin1", 0, VERSION_AT) !== MAGIC) {
    throw new InputError("This is not a walking network. Import the region again.");
  }
  const version = file.readUInt32LE(VERSION_AT);
  if (version !== FORMAT_VERSION) {
    throw new InputError(
      `The walking network has format ${version}, and this release reads format ${FORMAT_VERSION}. Import the region again.`,
    );
  }
  const body = file.subarray(HEADER_BYTES);
  if (crc32(body) !== file.readUInt32LE(CHECKSUM_AT)) {
    throw new InputError("The walking network is damaged. Import the region again.");
  }
  return deserialize(body) as IStoredNetwork;
}
