import { Button } from '../../../components/Button';
import { Card, Fact, Row } from '../../../components/layout';
import { ask } from '../../../components/modals/ask';
import { Line } from './Line';

/** The lines still to be published. `onEnter` is given the place of the line to edit or add. */
export const DraftLines = ({ lines, locked, onEnter, onChange }) => {
  const remove = async line => {
    const sure = await ask({
      icon: 'delete-outline',
      title: `Remove ${line.name}?`,
      message: 'It will not be part of this dispensing.',
      yes: 'Remove',
      danger: true,
    });
    if (sure) {
      onChange(lines.filter(other => other !== line));
    }
  };

  return (
    <>
      {lines.map((line, place) => (
        <Card key={place}>
          <Line line={line} />
          <Fact label="Usage">{line.usageText}</Fact>
          <Fact label="Effects">{line.effects}</Fact>
          <Fact label="Precautions">{line.precautions}</Fact>
          <Fact label="Notes">{line.notes}</Fact>
          <Row wrap>
            <Button
              kind="outline"
              icon="pencil-outline"
              title="Edit"
              label={`Edit ${line.name}`}
              disabled={locked}
              onPress={() => onEnter(place)}
            />
            <Button
              kind="plain"
              title="Remove"
              label={`Remove ${line.name}`}
              disabled={locked}
              onPress={() => remove(line)}
            />
          </Row>
        </Card>
      ))}
      <Button
        kind="outline"
        icon="plus"
        title="Add medicine"
        disabled={locked}
        onPress={() => onEnter(lines.length)}
      />
    </>
  );
};
