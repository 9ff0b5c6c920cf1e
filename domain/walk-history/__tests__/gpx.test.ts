import fc from 'fast-check';

import { buildGpx } from '../gpx';

function createFix(changes = {}) {
  const fix = { timestampMs: 0, latitude: 51.5, longitude: -0.1, accuracyM: 5, sectionIndex: 0 };
  return { ...fix, ...changes };
}

test('writes a GPX 1.1 document', () => {
  expect(buildGpx({ name: 'Hike', type: 'hike', fixes: [createFix()] })).toBe(
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Paceful" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>Hike</name>
    <type>hiking</type>
    <trkseg>
      <trkpt lat="51.5000000" lon="-0.1000000">
        <time>1970-01-01T00:00:00.000Z</time>
      </trkpt>
    </trkseg>
  </trk>
</gpx>
`,
  );
});

test('writes one segment per route section, with every point', () => {
  const sectionLengths = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(sectionLengths, (lengths) => {
      const fixes = lengths.flatMap((length, sectionIndex) =>
        Array.from({ length }, () => createFix({ sectionIndex })),
      );

      const segments = buildGpx({ name: 'Walk', type: 'walk', fixes }).split('<trkseg>').slice(1);

      expect(segments.map((segment) => segment.match(/<trkpt /g).length)).toEqual(lengths);
    }),
  );
});

test('escapes markup in the name', () => {
  const gpx = buildGpx({ name: 'Hills & </name><x>', type: 'session', fixes: [createFix()] });

  expect(gpx).toContain('<name>Hills &amp; &lt;/name&gt;&lt;x&gt;</name>');
});

test('writes a coordinate near zero without an exponent', () => {
  const gpx = buildGpx({ name: 'Walk', type: 'walk', fixes: [createFix({ longitude: 3e-7 })] });

  expect(gpx).toContain('lon="0.0000003"');
});
