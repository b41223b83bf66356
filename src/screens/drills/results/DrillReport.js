import { RushReport } from '../rush/RushReport';
import { SteamingReport } from '../steaming/SteamingReport';

export function DrillReport({ result }) {
  return result.tool === 'rush' ? (
    <RushReport result={result} />
  ) : (
    <SteamingReport result={result} />
  );
}
