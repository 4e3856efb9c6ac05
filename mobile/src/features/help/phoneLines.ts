export type PhoneLine = { name: string; phone: string };

type RegionLines = {
  emergency: string;
  crisis: PhoneLine;
  petLoss: PhoneLine[];
  poison?: PhoneLine;
};

const SAMARITANS = { name: 'Samaritans', phone: '116 123' };

/** A directory of crisis lines by country, for regions with no entry in `PHONE_LINES`. */
export const CRISIS_DIRECTORY_HOST = 'findahelpline.com';

export const LISTED_REGIONS = ['US', 'GB', 'IE', 'CA', 'AU'] as const;

export type HelpRegion = (typeof LISTED_REGIONS)[number] | 'elsewhere';

export const PHONE_LINES: Partial<Record<HelpRegion, RegionLines>> = {
  US: {
    emergency: '911',
    crisis: { name: 'Suicide and Crisis Lifeline', phone: '988' },
    petLoss: [
      { name: 'Tufts Pet Loss Support', phone: '508-839-7966' },
      { name: 'Lap of Love', phone: '855-352-5683' },
    ],
    poison: { name: 'ASPCA Poison Control', phone: '888-426-4435' },
  },
  GB: {
    emergency: '999',
    crisis: SAMARITANS,
    petLoss: [
      { name: 'Blue Cross Pet Loss Support', phone: '0800 096 6606' },
      { name: 'Paws to Listen', phone: '0800 024 9494' },
    ],
  },
  IE: { emergency: '112', crisis: SAMARITANS, petLoss: [] },
  CA: { emergency: '911', crisis: { name: 'Suicide Crisis Helpline', phone: '988' }, petLoss: [] },
  AU: { emergency: '000', crisis: { name: 'Lifeline', phone: '13 11 14' }, petLoss: [] },
};

export function helpRegionOf(deviceRegion: string | null): HelpRegion {
  return LISTED_REGIONS.find((region) => region === deviceRegion) ?? 'elsewhere';
}
