import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';

const BENEFITS = [
  {
    icon: 'chatbubbles-outline',
    title: 'AI Coach',
    caption: 'A next move that knows your numbers',
  },
  {
    icon: 'images-outline',
    title: 'Profile review',
    caption: 'Blunt fixes for your bio and photos',
  },
  {
    icon: 'infinite-outline',
    title: 'Unlimited missions, full history',
    caption: 'Every week since you started',
  },
];

export const ProBenefits = () => (
  <Column>
    {BENEFITS.map(benefit => (
      <ListRow key={benefit.title} iconTone="primary" {...benefit} />
    ))}
  </Column>
);
