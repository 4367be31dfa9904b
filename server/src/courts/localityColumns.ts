import { findRegionName, type Town } from './gazetteer';
import { getSearchKey } from './searchKeys';

/** Region names by postal abbreviation, for countries whose GeoNames codes are numbers. */
const ABBREVIATED_REGIONS: Record<string, Record<string, string>> = {
  AU: {
    ACT: 'Australian Capital Territory',
    NSW: 'New South Wales',
    NT: 'Northern Territory',
    QLD: 'Queensland',
    SA: 'South Australia',
    TAS: 'Tasmania',
    VIC: 'Victoria',
    WA: 'Western Australia',
  },
  CA: {
    AB: 'Alberta',
    BC: 'British Columbia',
    MB: 'Manitoba',
    NB: 'New Brunswick',
    NL: 'Newfoundland and Labrador',
    NS: 'Nova Scotia',
    NT: 'Northwest Territories',
    NU: 'Nunavut',
    ON: 'Ontario',
    PE: 'Prince Edward Island',
    QC: 'Quebec',
    SK: 'Saskatchewan',
    YT: 'Yukon',
  },
};

const COUNTRY_NAME_FORMATS = (['long', 'short'] as const).map(
  (style) => new Intl.DisplayNames('en', { type: 'region', style }),
);

/** Returns the name of an abbreviated `region`, or the abbreviation of a named one. */
function findRegionAlias(country: string, region: string): string | undefined {
  if (country === 'US') return findRegionName(country, region.toUpperCase());
  const regionKey = getSearchKey(region);
  for (const [abbreviation, name] of Object.entries(ABBREVIATED_REGIONS[country] ?? {})) {
    if (regionKey === getSearchKey(abbreviation)) return name;
    if (regionKey === getSearchKey(name)) return abbreviation;
  }
  return undefined;
}

function listCountryNames(country: string): (string | undefined)[] {
  // The prefix "st" would match every US court, so "United States" is a stop word instead.
  if (country === 'US') return [];
  return COUNTRY_NAME_FORMATS.map((format) => format.of(country));
}

function formatRegionAliases({ region, country }: Town): string | null {
  if (!country) return null;
  const aliases = [region && findRegionAlias(country, region), ...listCountryNames(country)];
  return [...new Set(aliases)].filter(Boolean).join(' ') || null;
}

/** Returns the columns by which a search for a town, its region or its country finds a court. */
export function buildLocalityColumns(town: Town) {
  const { name, region } = town;
  return {
    locality: region && region !== name ? `${name}, ${region}` : name,
    regionAliases: formatRegionAliases(town),
  };
}
