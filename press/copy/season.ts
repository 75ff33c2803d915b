import type { Day } from '@/types/calendar';

const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const;
export type Season = (typeof SEASONS)[number];

/** A time zone whose name has one of these parts lies south of the equator, by the tz database. */
const SOUTHERN = `Antarctica Argentina Australia Brazil Chile NZ
Antananarivo Apia Araguaina Asuncion Auckland Bahia Belem Blantyre Bougainville Brazzaville
Buenos_Aires Bujumbura Campo_Grande Catamarca Chagos Chatham Christmas Cocos Comoro Cordoba
Coyhaique Cuiaba Dar_es_Salaam Dili Easter Efate Eirunepe Enderbury Fakaofo Fiji Fortaleza
Funafuti Gaborone Galapagos Gambier Guadalcanal Guayaquil Harare Jakarta Jayapura Johannesburg
Jujuy Kanton Kerguelen Kigali Kinshasa La_Paz Lima Luanda Lubumbashi Lusaka Maceio Mahe Makassar
Manaus Maputo Marquesas Maseru Mauritius Mayotte Mbabane Mendoza Montevideo Nairobi Nauru Niue
Norfolk Noronha Noumea Pago_Pago Pitcairn Pontianak Port_Moresby Porto_Velho Punta_Arenas
Rarotonga Recife Reunion Rio_Branco Santarem Santiago Sao_Paulo South_Georgia St_Helena Stanley
Tahiti Tongatapu Wallis Windhoek`.split(/\s/);

const THREE_DAYS_MS = 3 * 86_400_000;

/** By the month of the week's Thursday: in the north, winter is December to February. */
export const seasonOf = (weekStart: Day, timeZone: string) => {
  const month = new Date(Date.parse(weekStart) + THREE_DAYS_MS).getUTCMonth();
  const southern = timeZone.split('/').some((part) => SOUTHERN.includes(part));
  return SEASONS[(Math.floor((month + 1) / 3) + (southern ? 2 : 0)) % SEASONS.length]!;
};
