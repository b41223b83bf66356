import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CONTROL_CHART_MARGINS, ControlChart } from '../../components/charts/ControlChart';
import { getRatioLine } from '../../components/charts/controlChartGeometry';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { formatExtractionYield } from '../../domain/extraction/extractionYield';
import { BREW_STYLES, getExtractionZone } from '../../domain/extraction/extractionZone';
import { formatDecimal } from '../../domain/numbers/decimal';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const CHART_HEIGHT = 230;
const INITIAL_CHART_WIDTH = 316;

const STYLE_OPTIONS = Object.entries(BREW_STYLES).map(([value, { label }]) => ({ value, label }));

function describeLegend(layout, ratio, savedCount) {
  const hasRatioLine = ratio !== null && getRatioLine(layout, ratio) !== null;
  return [
    hasRatioLine && `Line: ratio 1:${formatDecimal(ratio, 1)}`,
    savedCount > 0 && 'Faint dots: saved results',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ExtractionCard({ brewStyle, measurement, savedBrews, onChangeBrewStyle }) {
  const [chartWidth, setChartWidth] = useState(INITIAL_CHART_WIDTH);
  const zone = measurement && getExtractionZone(measurement);
  const ratio = measurement && measurement.beverageG / measurement.doseG;
  const layout = {
    x: CONTROL_CHART_MARGINS.left,
    y: 0,
    width: chartWidth - CONTROL_CHART_MARGINS.left,
    height: CHART_HEIGHT - CONTROL_CHART_MARGINS.bottom,
    brewStyle,
  };
  const legend = describeLegend(layout, ratio, savedBrews.length);
  useAnnouncement(zone && `${formatExtractionYield(measurement.eyPct)}, ${zone.label}`);

  return (
    <Card style={styles.card}>
      <View accessible>
        <AppText variant="overline" color="accent">
          Extraction yield
        </AppText>
        <Row isSpread canWrap style={styles.readout}>
          <AppText variant="readout" color={measurement ? 'text' : 'textMuted'}>
            {measurement ? formatExtractionYield(measurement.eyPct) : '–'}
          </AppText>
          {zone && (
            <View style={styles.zone}>
              <Pill
                label={zone.label}
                tone={zone.isIdeal ? 'success' : 'danger'}
                icon={zone.isIdeal ? 'checkmark-circle' : 'alert-circle'}
              />
            </View>
          )}
        </Row>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${BREW_STYLES[brewStyle].label} control chart. ${zone ? `Zone: ${zone.label}.` : 'No result yet.'}`}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width || INITIAL_CHART_WIDTH)}
      >
        <Svg width="100%" height={CHART_HEIGHT}>
          <ControlChart layout={layout} brew={measurement} ratio={ratio} savedBrews={savedBrews} />
        </Svg>
      </View>
      {legend ? (
        <AppText variant="caption" color="textMuted" align="center">
          {legend}
        </AppText>
      ) : null}
      <SegmentedControl
        label="Brew style"
        options={STYLE_OPTIONS}
        value={brewStyle}
        onChange={onChangeBrewStyle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  readout: { rowGap: 0 },
  zone: { flexGrow: 1, width: 132, alignItems: 'flex-end' },
});
