import { notAMedicineHint } from '../../../../rules/ean13';
import { Badge } from '../../../components/Badge';
import { Barcode } from '../../../components/Barcode';
import { Button } from '../../../components/Button';
import { Card, Fact, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useTask } from '../../../hooks/useTask';

const BADGES = {
  waiting: { text: 'Looking up…', icon: 'magnify', tone: 'muted' },
  found: { text: 'Found', icon: 'check-circle-outline', tone: 'good' },
  remembered: { text: 'Scanned before', icon: 'history', tone: 'good' },
  notFound: { text: 'Not found', icon: 'help-circle-outline' },
  unchecked: { text: 'Could not check', icon: 'cloud-off-outline' },
};

const BoxFacts = ({ product }) => (
  <>
    <MedicineName kind="title" medicine={product} />
    <Fact label="Usage">{product.usageText}</Fact>
    <Fact label="Effects">{product.effects}</Fact>
    <Fact label="Precautions">{product.precautions}</Fact>
    <Fact label="Ingredients">{product.ingredients?.join(', ')}</Fact>
  </>
);

const NotFound = ({ code }) => (
  <>
    <Text>
      This barcode is not in the pharmacy's list. Type the name and dose from
      the box. The barcode is kept with them.
    </Text>
    {notAMedicineHint(code) && <Notice>{notAMedicineHint(code)}</Notice>}
  </>
);

const Unchecked = ({ ask }) => {
  const retry = useTask(ask);
  return (
    <>
      <Text>
        The pharmacy's list can't be reached just now. Type the name and dose
        from the box. What you leave empty is looked up later.
      </Text>
      <Button
        kind="outline"
        icon="refresh"
        title="Check again"
        busy={retry.busy}
        onPress={retry.run}
      />
    </>
  );
};

/** The scanned barcode, with what `useProductLookup` knows of it. */
export const LookupCard = ({ lookup: { code, product, outcome, ask } }) => {
  const standing = product && outcome !== 'found' ? 'remembered' : outcome;
  return (
    <Card>
      <Row spread aria-live="polite">
        <Badge {...BADGES[standing]} />
        {product && (
          <Text kind="detail" tone="muted">
            Check it against the box
          </Text>
        )}
      </Row>
      {product && <BoxFacts product={product} />}
      {standing === 'notFound' && <NotFound code={code} />}
      {standing === 'unchecked' && <Unchecked ask={ask} />}
      <Barcode code={code} />
    </Card>
  );
};
