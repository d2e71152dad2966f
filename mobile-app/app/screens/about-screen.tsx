import { selectBuild } from '@/features/shared';
import { Figure } from '@/features/shared/components/figure';
import { LinkRow } from '@/features/shared/components/link-row';
import { ListGroup } from '@/features/shared/components/list-group';
import { Panel } from '@/features/shared/components/panel';
import { Screen } from '@/features/shared/components/screen';
import { Body, Bullets, Caption } from '@/features/shared/components/text';
import { useLegalLinks } from '@/features/shared/hooks/use-legal-links';
import { useAppSelector } from '@/features/shared/hooks/use-store';
import { DATA_CREDITS } from '@/features/weather/components/data-credits';

const STORED = [
  'Your altitude, pressure and position, for your last 30 days of use',
  'Your nights, symptom checks, hikes and alerts',
  'Your settings, profile, comfort log, contacts and SOS note',
  'The latest forecasts',
];

const SENT = [
  'For the weather: your rough altitude, and your position to about a kilometre',
  'For Cloud & Glow: the place that you search for',
  'An SOS or a picture, when you send it yourself',
];

const HEALTH_SOURCES = [
  'The Wilderness Medical Society’s altitude illness guidelines',
  'The CDC’s Yellow Book',
  'Therapeutic Guidelines (Australia)',
  'The 2018 Lake Louise score (Roach and others)',
  'The WHO’s advice on the UV index, and the Fitzpatrick skin types',
];

const CREDITS = [
  ...DATA_CREDITS,
  {
    title: 'EGM96',
    description: 'Sea level, by the NGA and NASA',
    url: 'https://earth-info.nga.mil/',
  },
];

export function AboutScreen() {
  const { version } = useAppSelector(selectBuild);
  const legalLinks = useLegalLinks();

  return (
    <Screen title="About">
      <Panel padding="tight">
        <Figure>Hypso</Figure>
        <Caption>Version {version}</Caption>
      </Panel>
      <Panel title="What stays on your phone">
        <Bullets items={STORED} />
        <Caption>
          There is no account, advertising or tracking. An iPhone’s own backup includes this data.
        </Caption>
      </Panel>
      <Panel title="What leaves your phone">
        <Bullets items={SENT} />
        <Caption>Hypso’s server logs neither positions nor searches.</Caption>
      </Panel>
      {legalLinks.length > 0 && (
        <Panel padding="none">
          {legalLinks.map((link) => (
            <LinkRow key={link.title} {...link} />
          ))}
        </Panel>
      )}
      <Panel title="Health guidance">
        <Body>It is general information, and no doctor has reviewed it. It draws on:</Body>
        <Bullets items={HEALTH_SOURCES} />
        <Caption>
          The risk levels, tonight’s limit and the time to burn are Hypso’s own estimates.
        </Caption>
      </Panel>
      <ListGroup title="Data credits">
        {CREDITS.map((credit) => (
          <LinkRow key={credit.title} {...credit} />
        ))}
      </ListGroup>
    </Screen>
  );
}
