import XMLBuilder from 'fast-xml-builder';

import { groupBySection } from '../distance/display-route';
import type { RouteFix } from '../distance/types';
import type { WalkType } from '../walks/walk-types';

/** About one centimetre. A fixed notation also keeps exponents out of the xsd:decimal values. */
const COORDINATE_DIGITS = 7;
const TRACK_TYPES: Record<WalkType, string> = {
  walk: 'walking',
  session: 'walking',
  run: 'running',
  hike: 'hiking',
};

interface GpxTrack {
  name: string;
  type: WalkType;
  /** In time order. */
  fixes: readonly RouteFix[];
}

/** Returns a GPX 1.1 document with one track segment per route section. */
export function buildGpx({ name, type, fixes }: GpxTrack): string {
  const segments = groupBySection(fixes).map((section) => ({ trkpt: section.map(toTrackPoint) }));
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Paceful',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      trk: { name, type: TRACK_TYPES[type], trkseg: segments },
    },
  });
}

function toTrackPoint({ latitude, longitude, timestampMs }: RouteFix): Record<string, string> {
  return {
    '@_lat': latitude.toFixed(COORDINATE_DIGITS),
    '@_lon': longitude.toFixed(COORDINATE_DIGITS),
    time: new Date(timestampMs).toISOString(),
  };
}
