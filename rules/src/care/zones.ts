// Hermes can't list its zones. Renamed ones are here under both names, as a phone may know only one.
const PLACES_BY_AREA = {
  Africa: `Abidjan Accra Addis_Ababa Algiers Cairo Casablanca Johannesburg Khartoum Lagos Nairobi
    Tripoli Tunis Windhoek`,
  America: `Adak Anchorage Argentina/Buenos_Aires Asuncion Bogota Caracas Chicago Costa_Rica Denver
    Detroit Edmonton Guatemala Halifax Havana Jamaica La_Paz Lima Los_Angeles Manaus Mexico_City
    Montevideo New_York Nuuk Panama Phoenix Puerto_Rico Regina Santiago Sao_Paulo St_Johns Tijuana
    Toronto Vancouver Winnipeg`,
  Asia: `Almaty Amman Baghdad Baku Bangkok Beirut Calcutta Colombo Dhaka Dubai Ho_Chi_Minh Hong_Kong
    Jakarta Jerusalem Kabul Karachi Kathmandu Kolkata Kuala_Lumpur Manila Novosibirsk Riyadh Seoul
    Shanghai Singapore Taipei Tashkent Tbilisi Tehran Tokyo Vladivostok Yangon Yekaterinburg`,
  Atlantic: 'Azores Bermuda Canary Cape_Verde Reykjavik',
  Australia: 'Adelaide Brisbane Darwin Hobart Lord_Howe Melbourne Perth Sydney',
  Europe: `Amsterdam Athens Belgrade Berlin Brussels Bucharest Budapest Copenhagen Dublin Helsinki
    Istanbul Kiev Kyiv Lisbon London Madrid Moscow Oslo Paris Prague Riga Rome Sofia Stockholm
    Vienna Warsaw Zurich`,
  Indian: 'Maldives Mauritius',
  Pacific: 'Apia Auckland Chatham Fiji Guam Honolulu Kiritimati Noumea Pago_Pago Tahiti',
};

/** The zones offered by name. Any other is chosen from a phone that is in it. */
export const LISTED_ZONES = Object.entries(PLACES_BY_AREA).flatMap(([area, places]) =>
  places.split(/\s+/).map((place) => `${area}/${place}`),
);

/** "New York", of `America/New_York`. */
export function placeOfZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

const lettersOf = (words: string): string =>
  words
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s._'’/-]/g, '');

export function zoneMatches(zone: string, typed: string): boolean {
  return lettersOf(zone).includes(lettersOf(typed));
}
