/**
 * A model-written table of the passenger makes sold in the US, each with the world manufacturer identifiers
 * (the first three characters of a VIN) that it has used. Makes that share a code are offered in this order.
 */
const CODES_BY_MAKE: Record<string, string> = {
  Ford: '1FA 1FB 1FC 1FD 1FM 1FT 1ZV 2FA 2FB 2FD 2FM 2FT 3FA 3FD 3FM 3FR 3FT KNJ MAJ NM0 WF0',
  Lincoln: '1L1 1LN 1MR 2LM 2LN 3LN 5LM 5LT',
  Mercury: '1ME 1ZW 2ME 2MH 2MR 3ME 4M2',
  Chevrolet: '1G1 1GA 1GB 1GC 1GN 1Y1 2C1 2CN 2G1 2GA 2GB 2GC 2GN 3G1 3GB 3GC 3GN KL1 KL7 KL8',
  GMC: '1GD 1GJ 1GK 1GT 2CT 2GK 2GT 3GD 3GK 3GT',
  Buick: '1G4 2G4 3G4 3G5 5GA KL4 LRB W04',
  Cadillac: '1G6 1GE 1GY 2G6 3GY LRE W06',
  Pontiac: '1G2 1GM 2CK 2G2 3G2 3G7 5Y2 6G2 KL2',
  Saturn: '1G8 3GS 5GZ W08',
  Oldsmobile: '1G3 1GH 2G3',
  Hummer: '137 5GR 5GT',
  Geo: '1Y1 2C1 2CN J81',
  Jeep: '1C4 1C6 1J4 1J7 1J8 1JC 1JT 2J4 3C4 ZAC',
  Ram: '1C6 1D7 2C4 3C6 3C7 3D6 3D7 ZFB',
  Dodge:
    '1B3 1B4 1B7 1C3 1C4 1D3 1D4 1D7 1D8 2B3 2B4 2B5 2B6 2B7 2C3 2C4 2D4 2D8 3B3 3B7 3C4 3D3 3D4 3D6 3D7 4B3 JB3 ZAC',
  Chrysler: '1A4 1A8 1C3 1C4 2A4 2A8 2C3 2C4 2C8 3A4 3A8 3C3 3C4 3C8 4C3',
  Plymouth: '1P3 1P4 2P4 3P3',
  Eagle: '2E3 4E3',
  Fiat: '3C3 JC1 ZFA ZFB',
  'Alfa Romeo': 'ZAR ZAS',
  Maserati: 'ZAM ZN6',
  Toyota:
    '1NX 2T1 2T3 3MY 3TM 3TY 4T1 4T3 4T4 4TA 5TB 5TD 5TE 5TF 5YF 7MU 7SV JF1 JT2 JT3 JT4 JT5 JTD JTE JTK JTL JTM JTN NMT SB1 VNK WZ1',
  Lexus: '2T2 58A JT6 JT8 JTH JTJ',
  Honda: '19X 1HG 2HG 2HJ 2HK 3CZ 3GP 3HG 4S6 5FN 5FP 5J6 5KB 7FA JHL JHM SHH SHS',
  Acura: '19U 19V 2HH 2HN 3HD 4W5 5FR 5J8 JH4',
  Nissan: '1N4 1N6 3N1 3N6 3N8 4N2 5BZ 5N1 JN1 JN6 JN8 KNM',
  Infiniti: '3PC 5N1 5N3 JN1 JN8 JNK JNR SJK',
  Subaru: '4S3 4S4 JF1 JF2 JTM',
  Scion: '3MY JF1 JTK JTL JTN',
  Mazda: '1YV 3MD 3MV 3MZ 4F2 4F4 7MM JM1 JM3',
  Mitsubishi: '4A3 4A4 6MM JA3 JA4 JA7 ML3',
  Suzuki: '2S2 2S3 JS2 JS3 KL5',
  Isuzu: '4NU 4S1 4S2 JAA JAB JAC JAL',
  Hyundai: '5NM 5NP 5NT 5XY 3KP 7YA KM8 KMH',
  Kia: '3KP 5XX 5XY KNA KND',
  Genesis: '5NM KMH KMT KMU',
  Daewoo: 'KLA',
  Volkswagen: '1V2 1VW 2V4 2V8 3VV 3VW 9BW WV1 WV2 WVG WVW',
  Audi: 'TRU WA1 WAU WU1 WUA',
  Porsche: 'WP0 WP1',
  BMW: '3MF 3MW 4US 5UM 5UX 5YM WB5 WBA WBS WBX WBY',
  Mini: 'WMW WMZ',
  'Mercedes-Benz': '4JG 55S W1K W1N W1W W1X W1Y W1Z WD3 WD4 WDA WDB WDC WDD WDZ',
  Freightliner: 'W2W W2X W2Y W2Z WCD WDP WDY',
  Smart: 'WME',
  Volvo: '7JD 7JR LVY LYV YV1 YV4',
  Polestar: '7SY LPS YSM',
  Saab: '5S3 JF4 YS3',
  Jaguar: 'SAD SAJ',
  'Land Rover': 'SAL',
  'Aston Martin': 'SCF SD7',
  Bentley: 'SCB SJA',
  'Rolls-Royce': 'SCA SLA',
  Lotus: 'SCC',
  McLaren: 'SBM',
  Ineos: 'SC6',
  Ferrari: 'ZFF ZSG',
  Lamborghini: 'ZHW ZPB',
  Tesla: '5YJ 7G2 7SA LRW XP7',
  Rivian: '7FC 7PD',
  Lucid: '50E 7UU',
  Fisker: 'VCF YH4',
  Karma: '50G',
  VinFast: 'RLL RLN',
};

export const VEHICLE_MAKES: readonly string[] = Object.keys(CODES_BY_MAKE);

/** `manufacturerCode` must have three characters. */
export function listMakesForCode(manufacturerCode: string): string[] {
  return VEHICLE_MAKES.filter((make) => CODES_BY_MAKE[make]?.includes(manufacturerCode));
}
