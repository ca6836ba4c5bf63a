import type { SightingPlan } from './plan.ts';

type Stop = readonly [
  handle: string,
  lat: number,
  lng: number,
  ageMinutes: number,
  photoCount: number,
  note: string,
];

/** One train with a heritage leader, which several users see along its way. */
export interface Trail extends Pick<
  SightingPlan,
  'direction' | 'trainType' | 'leaderColor'
> {
  readonly reportingMark: string;
  readonly symbol: string;
  readonly units: readonly (readonly [
    mark: string,
    number: string,
    isDpu?: true,
  ])[];
  readonly stops: readonly Stop[];
}

// prettier-ignore
export const TRAILS: readonly Trail[] = [
  {
    reportingMark: 'NS', symbol: '22K', direction: 'E', trainType: 'intermodal', leaderColor: '#F2C200',
    units: [['NS', '1069'], ['BNSF', '5225'], ['UP', '5432', true]],
    stops: [
      ['windy_city_rails', 41.86, -87.637, 540, 1, 'The Virginian is leading out of Chicago. Heads up, Indiana.'],
      ['heritage_hunter', 41.1306, -85.1289, 190, 1, 'Number 17 for me! Quick crew change and gone.'],
      ['deshler_diamond', 41.0984, -83.9847, 75, 0, 'Through Leipsic at track speed.'],
      ['iron_triangle', 41.153, -83.409, 4, 1, 'Virginian on the point, holding for a CSX stack train at the diamond.'],
    ],
  },
  {
    reportingMark: 'NS', symbol: '21M', direction: 'W', trainType: 'intermodal', leaderColor: '#1E7A46',
    units: [['NS', '8099'], ['NS', '4312']],
    stops: [
      ['curve_watcher', 40.498, -78.485, 610, 3, 'Southern green around the Curve. Worth the cold.'],
      ['berea_ben', 41.381, -81.854, 150, 1, 'Southern heritage leading, and clean too.'],
      ['toledo_terminal', 41.638, -83.542, 26, 1, 'Slowing for the Maumee River bridge.'],
    ],
  },
  {
    reportingMark: 'CSXT', symbol: 'I010', direction: 'E', trainType: 'intermodal', leaderColor: '#2456A6',
    units: [['CSXT', '1827'], ['CSXT', '3310']],
    stops: [
      ['elkhart_ellie', 41.367, -85.0589, 260, 0, 'B&O unit leaving Garrett on home rails.'],
      ['deshler_diamond', 41.207, -83.901, 130, 1, 'Hammered the diamond. Whole park came out for it.'],
      ['iron_triangle', 41.153, -83.409, 95, 1, 'Capitol dome on the old B&O main.'],
      ['willard_west', 41.0531, -82.7263, 14, 1, 'Pulling into Willard for a crew.'],
    ],
  },
  {
    reportingMark: 'AMTK', symbol: '4', direction: 'E', trainType: 'passenger', leaderColor: '#B9C2C9',
    units: [['AMTK', '145'], ['AMTK', '83']],
    stops: [
      ['transcon_tess', 35.1981, -111.6513, 1900, 1, 'Phase III leading the Chief, about 40 minutes down.'],
      ['kc_junction', 39.083, -94.606, 370, 1, 'Made up most of its time overnight.'],
      ['rochelle_rita', 40.9478, -90.3712, 48, 0, 'Double stop at Galesburg.'],
    ],
  },
  {
    reportingMark: 'UP', symbol: 'MNPCH', direction: 'E', trainType: 'manifest', leaderColor: '#C8372D',
    units: [['UP', '1988'], ['UP', '7912'], ['UP', '2641', true]],
    stops: [
      ['overland_owen', 40.695, -99.082, 1100, 1, 'Katy on the point, headed for Iowa.'],
      ['rochelle_rita', 41.92, -89.073, 35, 1, 'The Katy across the diamonds!'],
    ],
  },
  {
    reportingMark: 'NS', symbol: '171', direction: 'S', trainType: 'manifest', leaderColor: '#1B75BC',
    units: [['NS', '8098'], ['NS', '9540']],
    stops: [
      ['nkp_berkshire', 41.2737, -82.8416, 2900, 1, 'Big Blue getting its air in Bellevue.'],
      ['iron_triangle', 40.59, -83.141, 2760, 1, 'Conrail past AC Tower, just like the old days.'],
    ],
  },
];
