import { VEHICLE_SIZES, type VehicleSize } from './vehicle';
import { VEHICLE_MAKES } from './vehicle-makes';

const MULTI_WORD_MAKES = [...VEHICLE_MAKES, 'Mercedes Benz', 'Rolls Royce'].filter((make) =>
  make.includes(' '),
);

/** Body styles and common models, in lower case without hyphens. */
const SIZE_PATTERNS: Record<VehicleSize, RegExp> = {
  coupe:
    /\b(coupe|convertible|roadster|mustang(?! mach)|camaro|corvette|challenger|miata|mx5|911|brz|supra)\b/,
  sedan:
    /\b(sedan|hatchback|wagon|camry|corolla|prius|civic|accord|altima|sentra|malibu|jetta|elantra|sonata|model [3s])\b/,
  smallSUV:
    /\b(small ?suv|compact suv|crossover|rav4|crv|hrv|rogue|equinox|escape|tucson|sportage|forester|outback|crosstrek|cx5|wrangler|model y)\b/,
  largeSUV:
    /\b(large ?suv|full ?size suv|minivan|tahoe|suburban|yukon|escalade|expedition|explorer|highlander|4runner|pilot|telluride|palisade|odyssey|sienna|pacifica)\b/,
  truck:
    /\b(truck|pickup|f ?[123]50|silverado|sierra|ram|tacoma|tundra|ranger|maverick|colorado|frontier|titan|ridgeline|gladiator)\b/,
  oversize: /\b(oversized?|cargo van|box truck|rv|sprinter|transit|promaster)\b/,
};

/** Splits a description such as `2021 Land Rover Defender`. `year` is empty when it has none. */
export function splitVehicleName(text: string): { year: string; make: string; model: string } {
  const year = /^(19|20)\d{2}\b/.exec(text)?.[0] ?? '';
  const name = text.slice(year.length).trim();
  const multiWordMake = MULTI_WORD_MAKES.find((make) => name.toLowerCase().startsWith(make.toLowerCase()));
  const make = multiWordMake ?? name.split(' ', 1).join('');

  return { year, make, model: name.slice(make.length).trim() };
}

/** Returns the largest size that a body style or model in `text` implies, or null. */
export function findVehicleSize(text: string): VehicleSize | null {
  const normalizedText = text.toLowerCase().replaceAll('-', '');

  return VEHICLE_SIZES.findLast((size) => SIZE_PATTERNS[size].test(normalizedText)) ?? null;
}
