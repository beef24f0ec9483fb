import { DefaultDeserializer, DefaultSerializer } from "node:v8";
import { crc32 } from "node:zlib";

import type { Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";

import type { IGraph, IProfileWithAtms } from "./graph";
import type { INearestTable } from "./nearestTable";
import type { IPieceIndex } from "./pieceIndex";

export interface IStoredProfile extends IProfileWithAtms {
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
const FORMAT_VERSION = 5;
const VERSION_AT = 4;
const CHECKSUM_AT = 8;
const OBJECTS_START_AT = 12;
const HEADER_BYTES = 16;
const ALIGNMENT = 8;
const ARRAY_TYPES = [Uint8Array, Uint16Array, Uint32Array, Float32Array];

/** Keeps typed arrays out of the stream and aligned, so that opening the file copies none of them. */
class NetworkWriter extends DefaultSerializer {
  readonly arrays: { array: ArrayBufferView; offset: number }[] = [];
  end = HEADER_BYTES;

  _writeHostObject(array: InstanceType<(typeof ARRAY_TYPES)[number]>): void {
    this.writeUint32(ARRAY_TYPES.findIndex((type) => array instanceof type));
    this.writeUint32(this.end);
    this.writeUint32(array.length);
    this.arrays.push({ array, offset: this.end });
    this.end += Math.ceil(array.byteLength / ALIGNMENT) * ALIGNMENT;
  }
}

class NetworkReader extends DefaultDeserializer {
  constructor(private readonly file: Buffer<ArrayBuffer>) {
    super(file.subarray(file.readUInt32LE(OBJECTS_START_AT)));
  }

  _readHostObject(): ArrayBufferView {
    const [type, offset, length] = [this.readUint32(), this.readUint32(), this.readUint32()];
    return new ARRAY_TYPES[type](this.file.buffer, this.file.byteOffset + offset, length);
  }
}

/** A header, then the typed arrays, then the objects that refer to them. */
export function packNetwork(network: IStoredNetwork): Uint8Array {
  const writer = new NetworkWriter();
  writer.writeHeader();
  writer.writeValue(network);
  const objects = writer.releaseBuffer();
  const file = Buffer.alloc(writer.end + objects.length);
  for (const { array, offset } of writer.arrays) {
    file.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
  }
  file.set(objects, writer.end);
  file.write(MAGIC, "latin1");
  file.writeUInt32LE(FORMAT_VERSION, VERSION_AT);
  file.writeUInt32LE(writer.end, OBJECTS_START_AT);
  file.writeUInt32LE(crc32(file.subarray(OBJECTS_START_AT)), CHECKSUM_AT);
  return file;
}

export function unpackNetwork(bytes: Uint8Array): IStoredNetwork {
  const aligned = bytes.byteOffset % ALIGNMENT === 0 ? bytes : new Uint8Array(bytes);
  const file = Buffer.from(aligned.buffer as ArrayBuffer, aligned.byteOffset, aligned.byteLength);
  if (file.length < HEADER_BYTES || file.toString("latin1", 0, VERSION_AT) !== MAGIC) {
    throw new InputError("This is not a walking network. Import the region again.");
  }
  const version = file.readUInt32LE(VERSION_AT);
  if (version !== FORMAT_VERSION) {
    throw new InputError(
      `The walking network has format ${version}, and this release reads format ${FORMAT_VERSION}. Import the region again.`,
    );
  }
  if (crc32(file.subarray(OBJECTS_START_AT)) !== file.readUInt32LE(CHECKSUM_AT)) {
    throw new InputError("The walking network is damaged. Import the region again.");
  }
  const reader = new NetworkReader(file);
  reader.readHeader();
  return reader.readValue() as IStoredNetwork;
}
