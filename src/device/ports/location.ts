export interface Position {
  lat: number;
  lng: number;
}

export interface Locator {
  /** Null if there is no fix in time. */
  currentFix(timeoutMillis: number): Promise<Position | null>;
  lastKnown(): Promise<Position | null>;
}

export interface MapProps {
  pins: readonly (Position & {id: string; title: string})[];
  here: Position | null;
}
