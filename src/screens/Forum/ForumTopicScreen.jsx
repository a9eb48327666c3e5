import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Pill from '../../components/Pill.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import { useThread } from '../../hooks/useForumTopics.js';
import { queuePost } from '../../store/forum/writingThunks.js';
import { describeCategory } from './forumLabels.js';
import PagedList from './PagedList.jsx';
import PostCard from './PostCard.jsx';
import ReplyBox from './ReplyBox.jsx';
import ReportDialog from './ReportDialog.jsx';
import UnsentList from './UnsentList.jsx';

// A long list grows as it is scrolled, so it takes a few steps to reach a new reply at its end.
const FOLLOW_END_MS = 1500;

export default function ForumTopicScreen({ navigation, route }) {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { topic, posts, unsent, isGone, ...paging } = useThread(topicId);
  const [reportedId, setReportedId] = useState(null);
  const list = useRef(null);
  const followEndUntil = useRef(0);

  function reply(body) {
    followEndUntil.current = Date.now() + FOLLOW_END_MS;
    return dispatch(queuePost({ topicId, title: topic.title, body }));
  }

  function followEnd(width, height) {
    if (Date.now() < followEndUntil.current) {
      list.current.scrollToOffset({ offset: height, animated: false });
    }
  }

  const renderThread = () => (
    <PagedList
      ref={list}
      tabIndex={0}
      paging={paging}
      data={posts}
      onContentSizeChange={followEnd}
      header={
        topic && (
          <>
            <AppText role="heading" variant="title">
              {topic.title}
            </AppText>
            <Row shouldWrap>
              <Pill {...describeCategory(t, topic.category)} />
              <Pill
                icon="chatbubble"
                label={t('forum.list.replies', { count: topic.replyCount })}
              />
            </Row>
          </>
        )
      }
      renderItem={({ item }) => <PostCard post={item} onReport={() => setReportedId(item.id)} />}
      footer={<UnsentList items={unsent} />}
      bar={topic && <ReplyBox onSend={reply} />}
    />
  );

  return (
    <>
      {isGone ? (
        <Screen>
          <EmptyState
            icon="eye-off-outline"
            title={t('forum.topic.goneTitle')}
            message={t('forum.topic.goneMessage')}
            action={{
              icon: 'chatbubbles',
              label: t('forum.filter.apply'),
              onPress: () => navigation.popTo('Forum'),
            }}
          />
        </Screen>
      ) : (
        renderThread()
      )}
      {reportedId && <ReportDialog postId={reportedId} onClose={() => setReportedId(null)} />}
    </>
  );
}
