export interface Heading {
  /** The bearing of the phone's top edge, in [0, 360). */
  degrees: number;
  needsCalibration: boolean;
}
