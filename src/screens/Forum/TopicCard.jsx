import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import Row from '../../components/Row.jsx';
import { formatDay, toDay } from '../../utils/dates.js';
import Byline from './Byline.jsx';
import { describeCategory } from './forumLabels.js';

export default function TopicCard({ topic, onPress }) {
  const { t } = useTranslation();
  return (
    <Card
      testID="forum-topic"
      icon={describeCategory(t, topic.category).icon}
      title={topic.title}
      onPress={onPress}
    >
      <Byline {...topic} />
      <Row shouldWrap isSpread>
        <InfoRow icon="chatbubble-outline" variant="caption">
          {t('forum.list.replies', { count: topic.replyCount })}
        </InfoRow>
        <InfoRow icon="calendar-outline" variant="caption">
          {formatDay(toDay(new Date(topic.createdAt)))}
        </InfoRow>
      </Row>
    </Card>
  );
}
