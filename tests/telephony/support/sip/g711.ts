function codec(name: string, type: number, levelOf: (byte: number) => number) {
  const levels = Int16Array.from({ length: 256 }, (_, byte) => (byte & 0x80 ? 1 : -1) * levelOf(byte));
  return {
    name,
    type,
    decode: (byte: number) => levels[byte],
    encode: (sample: number) =>
      levels.reduce(
        (best, level, byte) => (Math.abs(level - sample) < Math.abs(levels[best] - sample) ? byte : best),
        0,
      ),
  };
}

function aLawLevel(byte: number) {
  const code = byte ^ 0x55;
  const [segment, step] = [(code >> 4) & 7, ((code & 15) << 4) + 8];
  return segment ? (step + 256) << (segment - 1) : step;
}

const muLawLevel = (byte: number) => ((((~byte & 15) << 3) + 132) << ((~byte >> 4) & 7)) - 132;

export const codecs = { alaw: codec('PCMA', 8, aLawLevel), ulaw: codec('PCMU', 0, muLawLevel) };

export type CodecName = keyof typeof codecs;
