export type BasemapPoint = [lat: number, lon: number];

export interface Town {
  name: string;
  point: BasemapPoint;
}

/** The response of `GET /?south&west&north&east&zoom`. */
export interface BasemapFeatures {
  land: BasemapPoint[][];
  roads: BasemapPoint[][];
  towns: Town[];
}
