import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { toastError } from '../../../components/toast';
import { openSettings, readBatterySavers } from '../../../device/notifications';

const TITLES = {
  battery: 'Open battery settings',
  vendorSaver: "Open the phone maker's settings",
};

export const BatteryCard = () => {
  const [savers, setSavers] = useState([]);
  useEffect(() => {
    readBatterySavers().then(setSavers, toastError);
  }, []);

  return (
    savers.length > 0 && (
      <Card title="If reminders do not ring">
        <Text>
          Some phones stop alarms to save battery. Let this app run without
          restrictions.
        </Text>
        {savers.map(name => (
          <Button
            key={name}
            kind="outline"
            title={TITLES[name]}
            onPress={() => openSettings(name).catch(toastError)}
          />
        ))}
      </Card>
    )
  );
};
