import { Button } from '../../../components/Button';
import { Card } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Scanner } from '../../../components/scanner/Scanner';
import { Screen } from '../../../components/Screen';
import { StatementPreview } from './StatementPreview';
import { useStatementScan } from './useStatementScan';

const ScanProgress = ({ scan: { parts, total } }) => (
  <Card aria-live="polite">
    <ProgressBar
      label={`${parts.length} of ${total ?? `${parts.length + 1} or more`}`}
      share={parts.length / (total ?? parts.length + 1)}
    />
  </Card>
);

const hintFor = scan => {
  if (!scan) {
    return 'Point the camera at the QR code on your statement. If there are several, begin with the first.';
  }
  return scan.total === null
    ? 'Now scan the next code, in the order printed. Cover the others with your hand.'
    : 'Now scan another code of this statement.';
};

export const ScanStatementScreen = ({ navigation }) => {
  const { scan, statement, error, isSpoiled, round, ...actions } =
    useStatementScan();

  if (statement) {
    return (
      <StatementPreview
        statement={statement}
        onScanMore={scan.total === null ? actions.scanMore : null}
      />
    );
  }
  return (
    <Screen title="Scan QR">
      {scan && !isSpoiled && <ScanProgress scan={scan} />}
      {error && <Notice tone="bad">{error}</Notice>}
      {!isSpoiled && (
        <Scanner
          key={round}
          shape="square"
          hint={hintFor(scan)}
          otherwise="You can enter your medicines by hand instead."
          onCode={actions.onCode}
        />
      )}
      {(scan || isSpoiled) && (
        <Button
          kind={isSpoiled ? 'main' : 'outline'}
          icon="restart"
          title="Start again"
          onPress={actions.restart}
        />
      )}
      <Button
        kind="outline"
        icon="pencil-outline"
        title="Enter manually"
        onPress={() => navigation.replace('NewMedicine')}
      />
    </Screen>
  );
};
