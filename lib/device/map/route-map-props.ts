export interface RouteMapProps {
  sections: { latitude: number; longitude: number }[][];
}
