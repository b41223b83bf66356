// Projects Natural Earth outlines into the paths of the origins map. Run with `npm run map`.
import { geoContains, geoMercator, geoPath } from 'd3-geo';
import fs from 'node:fs';
import path from 'node:path';
import { feature } from 'topojson-client';
import countryTopology from 'world-atlas/countries-110m.json';

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/diagrams/illustrations/coffee-origins/originsMap.json'
);
const WIDTH = 300;
const HEIGHT = 160;
const WEST_LONGITUDE = -112;
const EAST_LONGITUDE = 140;
const TROPIC_LATITUDE = 23.44;
const MIN_SEGMENT_LENGTH = 1.2;

// The polygon that contains each `[longitude, latitude]` is that origin's outline.
const ORIGIN_COORDINATES = {
  guatemala: [-90.7, 15],
  colombia: [-75, 3.5],
  brazil: [-45.5, -19],
  ethiopia: [38.5, 8],
  kenya: [37.2, -0.5],
  sumatra: [101.5, -0.5],
  vietnam: [108.2, 12.7],
};

const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Returns a d3 path context that omits vertices within MIN_SEGMENT_LENGTH of the previous one. */
function createSimplifyingContext(rings) {
  return {
    moveTo: (x, y) => rings.push([[x, y]]),
    lineTo(x, y) {
      const ring = rings.at(-1);
      const [lastX, lastY] = ring.at(-1);
      if (Math.hypot(x - lastX, y - lastY) >= MIN_SEGMENT_LENGTH) ring.push([x, y]);
    },
    closePath() {},
  };
}

function listPolygons({ geometry }) {
  if (geometry.type === 'Polygon') return [geometry];
  return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
}

function createMap() {
  const projection = geoMercator()
    .rotate([-(WEST_LONGITUDE + EAST_LONGITUDE) / 2, 0])
    .scale((WIDTH * 180) / (Math.PI * (EAST_LONGITUDE - WEST_LONGITUDE)))
    .translate([WIDTH / 2, HEIGHT / 2])
    .clipExtent([
      [-MIN_SEGMENT_LENGTH * 2, -MIN_SEGMENT_LENGTH * 2],
      [WIDTH + MIN_SEGMENT_LENGTH * 2, HEIGHT + MIN_SEGMENT_LENGTH * 2],
    ]);

  function createPath(geometry) {
    const rings = [];
    geoPath(projection, createSimplifyingContext(rings))(geometry);
    return rings
      .filter((ring) => ring.length > 2)
      .map((ring) => `M${ring.flat().map(roundToTenth).join(' ')}z`)
      .join('');
  }

  const { land, countries } = countryTopology.objects;
  const polygons = feature(countryTopology, countries).features.flatMap(listPolygons);
  const origins = Object.entries(ORIGIN_COORDINATES).map(([id, coordinates]) => {
    const [x, y] = projection(coordinates).map(roundToTenth);
    const outline = polygons.find((polygon) => geoContains(polygon, coordinates));
    return [id, { x, y, path: createPath(outline) }];
  });

  return {
    height: HEIGHT,
    beltTop: roundToTenth(projection([0, TROPIC_LATITUDE])[1]),
    beltBottom: roundToTenth(projection([0, -TROPIC_LATITUDE])[1]),
    landPath: createPath(feature(countryTopology, land)),
    origins: Object.fromEntries(origins),
  };
}

fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(createMap(), null, 2)}\n`);
