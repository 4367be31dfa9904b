import { AppText } from '../components/ui/AppText';
import { CardList } from '../components/ui/Card';
import { StackHeader } from '../components/ui/Header';
import { IconTile } from '../components/ui/Icon';
import { ListRow } from '../components/ui/ListRow';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';

const SECTIONS = [
  {
    title: 'Kept with your account',
    tone: 'primary',
    topics: [
      {
        icon: 'mail',
        title: 'Contact info',
        text: 'Your e-mail and phone, and those you enter for partners. They sign you in and match players to sessions. No other player is shown them.',
      },
      {
        icon: 'trophy',
        title: 'What you log',
        text: 'Sessions, scores, names and suggested courts, so they reach your other phones. Only the players in a session can see it.',
      },
      {
        icon: 'finger-print',
        title: 'Identifiers',
        text: 'A random account number, and Apple’s if you sign in with Apple, so we know what is yours.',
      },
    ],
  },
  {
    title: 'Only when you ask',
    tone: 'win',
    topics: [
      {
        icon: 'navigate',
        title: 'Location',
        text: 'Near me sends your position for that search, and it isn’t stored. Maps are loaded from Mapbox.',
      },
      {
        icon: 'heart',
        title: 'Apple Health',
        text: 'Dinkbook writes a workout’s type, start and end, and reads nothing else. This phone remembers which workouts it wrote until you delete your account.',
      },
    ],
  },
] as const;

export function PrivacyScreen() {
  return (
    <Screen header={<StackHeader title="Privacy" />}>
      <ScrollBody tabIndex={0}>
        {SECTIONS.map(({ title, tone, topics }) => (
          <Section key={title} title={title}>
            <CardList>
              {topics.map((topic) => (
                <ListRow
                  key={topic.title}
                  leading={<IconTile name={topic.icon} tone={tone} />}
                  title={topic.title}
                  subtitle={topic.text}
                />
              ))}
            </CardList>
          </Section>
        ))}
        <AppText variant="help" color="muted">
          No ads, tracking, ratings or feed. You can delete your account in Profile at any time.
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
