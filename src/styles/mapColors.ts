import type { PassageType } from '../lib/cave/types';

/** The ink of the map. It does not follow light and dark, because every survey is drawn on white. */
export interface MapColors {
  paper: string;
  /** Around the survey image. */
  margin: string;
  ink: string;
  casing: string;
  labelBackground: string;
  passage: Record<PassageType, string>;
  mutedPassage: string;
  lowFloodRisk: string;
  highFloodRisk: string;
  exit: string;
  landmark: string;
  refuge: string;
  danger: string;
  route: string;
  escapeRoute: string;
  travelled: string;
  suggested: string;
  selection: string;
  warning: string;
}

export const MAP_COLORS: MapColors = {
  paper: '#FFFFFF',
  margin: '#E9E7E0',
  ink: '#111827',
  casing: '#FFFFFF',
  labelBackground: '#FFFFFFD9',
  passage: {
    walk: '#00706F',
    stoop: '#448A14',
    crawl: '#B86200',
    squeeze: '#C0268F',
    climb: '#7447D6',
    pitch: '#1F2937',
    water: '#1560C4',
  },
  mutedPassage: '#7C868F',
  lowFloodRisk: '#E08A00',
  highFloodRisk: '#E5506E',
  exit: '#1B7F37',
  landmark: '#F5A524',
  refuge: '#1560C4',
  danger: '#DC143C',
  route: '#40E0D0',
  escapeRoute: '#FF4766',
  travelled: '#66707C',
  suggested: '#C0268F',
  selection: '#40E0D0B3',
  warning: '#F5A524B3',
};

export const HIGH_CONTRAST_MAP_COLORS: MapColors = {
  ...MAP_COLORS,
  ink: '#000000',
  labelBackground: '#FFFFFF',
  passage: {
    walk: '#004D4C',
    stoop: '#2A5E06',
    crawl: '#834300',
    squeeze: '#96106B',
    climb: '#5226B0',
    pitch: '#000000',
    water: '#0A47A1',
  },
  mutedPassage: '#4B535B',
  lowFloodRisk: '#B86E00',
  highFloodRisk: '#DC143C',
  exit: '#0B5F24',
  refuge: '#0A47A1',
  danger: '#B00020',
  travelled: '#4B535B',
  suggested: '#96106B',
  selection: '#17CDBB',
  warning: '#F5A524',
};
