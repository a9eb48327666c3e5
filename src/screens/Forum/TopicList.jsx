import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState.jsx';
import Notice from '../../components/Notice.jsx';
import { useTopicList } from '../../hooks/useForumTopics.js';
import { selectForum } from '../../store/forum/forumSlice.js';
import PagedList from './PagedList.jsx';
import TopicCard from './TopicCard.jsx';
import TopicFilters from './TopicFilters.jsx';
import UnsentList from './UnsentList.jsx';

const NO_FILTERS = { category: null, filter: 'all' };

export default function TopicList({ navigation }) {
  const { t } = useTranslation();
  const { draft, outbox } = useSelector(selectForum);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [clearings, setClearings] = useState(0);
  const list = useRef(null);
  const { topics, ...paging } = useTopicList({ ...filters, query });

  function compose(replacedId) {
    // The topic will appear at the top of the whole list.
    list.current.scrollToOffset({ offset: 0, animated: false });
    setQuery('');
    setFilters(NO_FILTERS);
    setClearings(clearings + 1);
    navigation.navigate('ForumCompose', { replacedId });
  }

  const add = { label: t('forum.compose.title'), onPress: () => compose(null) };
  const isEmpty = !topics.length && !paging.isLoading && !paging.trouble && !paging.cursor;
  const isNarrowed = Boolean(query || filters.category) || filters.filter !== 'all';

  return (
    <PagedList
      ref={list}
      paging={paging}
      data={topics}
      add={!isEmpty && add}
      header={
        <>
          <TopicFilters
            key={clearings}
            filters={filters}
            onFilter={setFilters}
            onSearch={setQuery}
            onOpenAccount={() => navigation.navigate('ForumAccount')}
          />
          {draft && (
            <Notice
              icon="create"
              message={t('forum.list.draft')}
              action={{
                icon: 'arrow-forward',
                label: t('common.continue'),
                onPress: () => compose(draft.replacedId),
              }}
            />
          )}
          <UnsentList items={outbox} shouldShowTitles onEditTopic={compose} />
        </>
      }
      renderItem={({ item }) => (
        <TopicCard
          topic={item}
          onPress={() => navigation.navigate('ForumTopic', { topicId: item.id })}
        />
      )}
      ListEmptyComponent={
        isEmpty && (
          <EmptyState
            icon={isNarrowed ? 'search' : 'chatbubbles'}
            title={t('forum.list.emptyTitle')}
            message={t(isNarrowed ? 'forum.list.noMatchMessage' : 'forum.list.emptyMessage')}
            action={{
              ...add,
              icon: 'add',
              ...(!isNarrowed && { label: t('forum.list.addFirst') }),
            }}
          />
        )
      }
    />
  );
}
