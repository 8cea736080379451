import type { Point } from '../cave/types';
import type { Grid } from './raster/grid';
import type { Sheet } from './sheet';

/** Row-major pixels, four bytes each in RGBA order, composited on white. */
export interface RgbaImage extends Grid {
  data: Uint8Array | Uint8ClampedArray;
}

export interface SurveyImage {
  /** The stored image, decoded with a longest edge of `getWorkingEdgePx`. */
  pixels: RgbaImage;
  /** Size of the stored image, whose pixels are the unit of every `Point` in this API. */
  imageWidth: number;
  imageHeight: number;
  metresPerPixel: number | null;
}

export interface TracingOptions {
  /** When it is aborted, the call rejects with `TracingCancelledError`. */
  signal?: { readonly aborted: boolean };
  /** Receives non-decreasing fractions from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface SuggestOptions extends TracingOptions {
  /** How far the seed may miss a passage, if that is more than the default. */
  tapRadiusPx?: number;
}

/** The segmented survey, at the working size. Read-only, so calls may share it concurrently. */
export interface PreparedSurvey extends Sheet {
  /** Stored-image pixels per working pixel. */
  scaleX: number;
  scaleY: number;
  /** 1 for wall lines and other retained ink, otherwise 0. */
  ink: Uint8Array;
  /** 1 inside the passages, up to the middle of their walls, otherwise 0. */
  passageMask: Uint8Array;
  /** Distance to the nearest pixel outside the passages; 0 outside them. */
  clearances: Uint8Array;
}

/** `notInPassage`: a tap is outside every passage. `notConnected`: none joins the two taps. */
export type DeclineReason = 'notInPassage' | 'notConnected';

export type FollowResult =
  | {
      status: 'followed';
      /** Excludes the two taps. */
      bendPoints: Point[];
      /** The median half-width of the passage along the line. */
      halfWidthPx: number;
    }
  | { status: 'declined'; reason: DeclineReason };

export interface SuggestedNode extends Point {
  id: string;
}

export interface SuggestedPassage {
  id: string;
  fromNodeId: string;
  toNodeId: string;
  /** Ordered from `fromNodeId` to `toNodeId`; excludes both end nodes. */
  bendPoints: Point[];
  /** True if it crosses blank paper between two drawn pieces, which may not really connect. */
  spansGap: boolean;
}

export interface SuggestedGraph {
  nodes: SuggestedNode[];
  passages: SuggestedPassage[];
}

/** A node where two passages cross in plan, and so may be on different levels. */
export interface SuggestedCrossing extends Point {
  /** The id of the node that the four arms share. */
  id: string;
  /** Two pairs of passage ids. The arms of a pair continue into each other. */
  armPairs: [[string, string], [string, string]];
}

/** Every crossing is joined in it, until the caller separates the arms. Ids are local to it. */
export interface SuggestedNetwork extends SuggestedGraph {
  crossings: SuggestedCrossing[];
  /** The median half-width of the passages. */
  halfWidthPx: number;
}

export type SuggestResult =
  { status: 'suggested'; network: SuggestedNetwork } | { status: 'noPassage' };
