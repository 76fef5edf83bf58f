import { createPhraseIndex, findPhraseValues } from './phraseIndex.js';

// Names that are common in two regions (Georgia, Victoria, Queen's, Trinity) are left out.
const PLACES_BY_REGION = {
  Africa: `Africa, African, PAUDC, SAUDC, Algeria, Botswana, Cameroon, Eswatini, Ethiopia, Ghana,
    Kenya, Lesotho, Liberia, Malawi, Morocco, Mozambique, Namibia, Nigeria, Nigerian, Rwanda,
    Senegal, Sierra Leone, Tanzania, Togo, Tunisia, Uganda, Zambia, Zimbabwe, Accra, Cape Town,
    Johannesburg, Jozi, Kampala, Kigali, Kumasi, Lagos, Nairobi, Pretoria`,
  Asia: `Asia, Asian, ABP, UADC, ASDC, NEADC, NEAO, Bangladesh, Bhutan, Brunei, Cambodia, China,
    Chinese, Hong Kong, India, Indian, Indonesia, Indonesian, Japan, Japanese, Kazakhstan, Korea,
    Korean, Macau, Malaysia, Malaysian, Mongolia, Myanmar, Nepal, Pakistan, Philippines, Singapore,
    Sri Lanka, Taiwan, Thailand, Uzbekistan, Vietnam, Astana, Bangalore, Bangkok, Beijing, Bombay,
    Borneo, Chennai, Colombo, Delhi, Dhaka, Guangdong, Hanoi, Hokkaido, Jakarta, Kansai, Kanto,
    Karachi, Kuala Lumpur, Kyoto, Kyushu, Lahore, Luzon, Manila, Mindanao, Mumbai, Nagoya, Osaka,
    Seoul, Shanghai, Shenzhen, Taipei, Tokyo, Visayas, Yokohama, Ateneo, IIT, IIUM, JPDU, Keio,
    KIDA, NTU, UiTM, Waseda`,
  Europe: `Europe, European, EUDC, Euros, ESDC, Balkan, Baltic, Nordic, Iberian, Albania, Armenia,
    Austria, Belarus, Belgium, Bosnia, Bulgaria, Croatia, Croatian, Cyprus, Czech, Czechia,
    Denmark, Dutch, Estonia, Estonian, Finland, France, French, German, Germany, Greece, Greek,
    Hungary, Iceland, Italy, Kosovo, Latvia, Lithuania, Lithuanian, Macedonia, Moldova, Montenegro,
    Netherlands, Norway, Poland, Polish, Portugal, Romania, Romanian, Russia, Russian, Serbia,
    Serbian, Slovakia, Slovenia, Spain, Sweden, Switzerland, Turkey, Turkish, Türkiye, Ukraine,
    Amsterdam, Athens, Barcelona, Belgrade, Berlin, Bratislava, Brussels, Bucharest, Budapest,
    Cologne, Copenhagen, Groningen, Hamburg, Helsinki, Istanbul, Kyiv, Leiden, Lisbon, Ljubljana,
    Lund, Maastricht, Madrid, Moscow, Munich, Novi Sad, Oslo, Paris, Prague, Riga, Rome, Rotterdam,
    Sofia, Stockholm, Tallinn, Tartu, Thessaloniki, Tilburg, Utrecht, Vienna, Vilnius, Warsaw,
    Zagreb, Zurich`,
  'Latin America': `Latin America, Latin American, South America, South American, Central America,
    Caribbean, Argentina, Barbados, Bolivia, Brasil, Brazil, Brazilian, Chile, Colombia,
    Costa Rica, Dominican Republic, Ecuador, El Salvador, Guatemala, Jamaica, Mexican, Mexico,
    Panama, Paraguay, Peru, Trinidad, Uruguay, Venezuela, Bogotá, Buenos Aires, Lima, Quito,
    São Paulo`,
  'Middle East': `Middle East, Middle Eastern, MENA, Bahrain, Egypt, Iran, Iraq, Israel, Israeli,
    Jordan, Kuwait, Lebanon, Oman, Palestine, Qatar, Saudi Arabia, UAE, United Arab Emirates,
    Abu Dhabi, Amman, Beirut, Doha, Dubai, Haifa, Jerusalem, Tel Aviv`,
  'North America': `North America, North American, NAUDC, NorthAms, USUDC, APDA, CUSID, Canada,
    Canadian, United States, US, USA, Alaska, Boston, Calgary, California, Chicago, Denver,
    Montreal, New England, New Mexico, New York, Ottawa, San Diego, Seattle, Texas, Toronto,
    Vancouver, Vermont, Berkeley, Brandeis, Colgate, Columbia, Cornell, Hart House, Harvard,
    McGill, Princeton, Stanford, UBC, Waterloo, Yale`,
  Oceania: `Oceania, Australasia, Australasian, ANZ, Australia, Australian, Fiji, New Zealand, NZ,
    Adelaide, Auckland, Brisbane, Canberra, Melbourne, New South Wales, Otago, Queensland, Sydney,
    Wellington, ANU, Macquarie, UNSW`,
  'UK & Ireland': `IoNA, UK, United Kingdom, Britain, England, Ireland, Irish, Scotland, Scottish,
    Wales, Welsh, Aberdeen, Belfast, Birmingham, Bristol, Cambridge, Cardiff, Cork, Dublin, Durham,
    Edinburgh, Exeter, Galway, Glasgow, Lancaster, Leeds, Limerick, Liverpool, London, Manchester,
    Newcastle, Nottingham, Oxford, Sheffield, Southampton, St Andrews, Strathclyde, Warwick, KCL,
    LSE, SOAS, TCD, UCD, UCL`,
};

const PLACE_INDEX = createPhraseIndex(Object.entries(PLACES_BY_REGION));

/** Returns the region of the places that `text` names, or null if they lie in none or several. */
export function findRegion(text) {
  const regions = [...new Set(findPhraseValues(PLACE_INDEX, text))];
  return regions.length === 1 ? regions[0] : null;
}
