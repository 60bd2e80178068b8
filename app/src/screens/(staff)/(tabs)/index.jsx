import { useTranslation } from 'react-i18next';
import { Column, Grid, Screen, Text } from '../../../components';
import { useDestinationGroups } from '../../../navigation/useDestinations';
import { useLayout } from '../../../theme';
import Checklist from './home/Checklist';
import Tile from './home/Tile';
import Warnings from './home/Warnings';
import Welcome from './home/Welcome';

export default function Home() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const groups = useDestinationGroups();

  return (
    <Screen title={t('home.to.home')} width="wide">
      <Warnings />
      <Welcome />
      <Checklist />
      {groups.map(({ name, label, tone, destinations }) => (
        <Column key={name} gap="sm">
          <Text role="heading" aria-level={2} variant="strong" color="title">
            {label}
          </Text>
          <Grid minWidth={isWide ? 145 : 104} gap={isWide ? 'md' : 'sm'}>
            {destinations.map((destination) => (
              <Tile key={destination.name} tone={tone} {...destination} />
            ))}
          </Grid>
        </Column>
      ))}
    </Screen>
  );
}
