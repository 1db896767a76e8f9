import { kmBetween, type Point } from '@route-alarm/core';
import type { Areas } from './areas';
import { keyOf, lineage, type Entry } from './entry';
import type { Settlement } from './geonames';
import { indexByPoint, type Nearby } from './nearby';

export interface Town extends Entry {
  source: Settlement;
  /** Each name that GeoNames has for it, by folded form. */
  spellings: Map<string, string>;
}

const SMALLEST_POPULATION = 5000;
const SAME_TOWN_KM = 5;
const NEIGHBOURHOOD_KM = 1.5;
const CITY_KM = 45;
/** GeoNames files New York City's boroughs as towns in their own right. */
const BOROUGHS = new Map([
  ['US-NY-005', 'The Bronx'],
  ['US-NY-047', 'Brooklyn'],
  ['US-NY-061', 'Manhattan'],
  ['US-NY-081', 'Queens'],
  ['US-NY-085', 'Staten Island'],
]);

function townOf(source: Settlement, areas: Areas): Town {
  const { name, lat, lng, population, feature, alternates } = source;
  const initials = name.replace(/[^A-Z]/g, '');
  const goesByInitials =
    population > 500_000 && initials.length > 1 && alternates.includes(initials);
  return {
    kind: 'town',
    name,
    lat,
    lng,
    otherNames: [],
    codes: goesByInitials ? [initials] : [],
    rank: 1.5 * Math.log2(population / 2000) + (feature === 'PPLC' ? 2 : 0),
    parent: areas.around(source),
    source,
    spellings: new Map([...alternates, name].map((spelling) => [keyOf(spelling), spelling])),
  };
}

function withoutDuplicates(towns: Town[]): Town[] {
  const byName = new Map<string, Town[]>();
  return towns.filter((town) => {
    const namesakes = byName.get(keyOf(town.name)) ?? [];
    const isCopy = (other: Town): boolean =>
      other.parent === town.parent && kmBetween(other, town) < SAME_TOWN_KM;
    if (namesakes.some(isCopy)) return false;
    byName.set(keyOf(town.name), [...namesakes, town]);
    return true;
  });
}

/** The distance to a town's middle, in radii of a town of that population. */
function radiiFrom(town: Town, point: Point): number {
  return kmBetween(town, point) / (0.007 * Math.sqrt(town.source.population));
}

/** The towns, and which of them a point lies in. */
export class Towns {
  readonly all: Town[];
  private readonly near: Nearby<Town>;
  private readonly areas: Areas;
  private readonly settlementsNear: Nearby<Settlement>;

  constructor(settlements: Settlement[], settlementsNear: Nearby<Settlement>, areas: Areas) {
    this.areas = areas;
    this.settlementsNear = settlementsNear;
    this.all = withoutDuplicates(
      settlements
        .filter(({ population }) => population >= SMALLEST_POPULATION)
        .sort((a, b) => b.population - a.population)
        .map((settlement) => townOf(settlement, areas)),
    );
    this.near = indexByPoint(this.all);
    for (const town of this.all) town.parent = this.cityOf(town) ?? town.parent;
  }

  /**
   * The nearby town whose name opens the text. GeoNames doesn't say which of a town's many
   * names are in use, so the town keeps those that its stations and airports use: München, Cologne.
   */
  namedIn(text: string, point: Point, km: number): Town | undefined {
    const opening = `${keyOf(text)} `;
    const usedBy = (town: Town): string[] =>
      [...town.spellings.keys()].filter((key) => key.length > 3 && opening.startsWith(`${key} `));
    const [town] = this.near(point, km)
      .filter((candidate) => usedBy(candidate).length > 0)
      .sort((a, b) => radiiFrom(a, point) - radiiFrom(b, point));
    town?.otherNames.push(...usedBy(town).map((key) => town.spellings.get(key)!));
    return town;
  }

  /** The neighbourhood, town or failing those the state that a point lies in. */
  hostOf(point: Point, knownTown?: Town): Entry {
    const [closest] = this.settlementsNear(point, Infinity, 1);
    const region = this.areas.around(closest!);
    const town = knownTown ?? this.likeliestCity(point, region, 0);
    const part = this.near(point, NEIGHBOURHOOD_KM).find((candidate) =>
      lineage(candidate.parent).includes(town!),
    );
    return part ?? town ?? region;
  }

  private likeliestCity(
    point: Point,
    region: Entry | undefined,
    largerThan: number,
  ): Town | undefined {
    return this.near(point, CITY_KM)
      .filter((town) => town.parent === region && town.source.feature !== 'PPLX')
      .filter((town) => town.source.population > largerThan && radiiFrom(town, point) < 2.5)
      .sort((a, b) => radiiFrom(a, point) - radiiFrom(b, point))[0];
  }

  private cityOf(town: Town): Town | undefined {
    const { country, admin1, admin2, feature, population } = town.source;
    const borough = BOROUGHS.get(`${country}-${admin1}-${admin2}`);
    if (borough && town.name !== 'New York City') {
      const parentName = town.name === borough ? 'New York City' : borough;
      return this.near(town, CITY_KM).find(({ name }) => name === parentName);
    }
    return feature === 'PPLX' ? this.likeliestCity(town, town.parent, population) : undefined;
  }
}
