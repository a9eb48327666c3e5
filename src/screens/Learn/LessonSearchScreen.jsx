import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import CardList from '../../components/CardList.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import Loading from '../../components/Loading.jsx';
import SearchBox from '../../components/SearchBox.jsx';
import { space } from '../../constants/layout.js';
import { searchLessons } from '../../domain/learn/search.js';
import { useThunkValue } from '../../hooks/useThunkValue.js';
import { buildSearchIndex } from '../../store/lessons/searchThunks.js';
import CourseRepair from './CourseRepair.jsx';
import LineText from './LineText.jsx';
import PictureCard from './PictureCard.jsx';

export default function LessonSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { value: index, hasFailed } = useThunkValue(buildSearchIndex);
  const results = useMemo(() => index && searchLessons(index, query), [index, query]);

  function renderNothing() {
    if (hasFailed) return <CourseRepair />;
    if (!index) return <Loading />;
    const kind = results ? 'none' : 'hint';
    return (
      <EmptyState
        icon="search"
        title={t(`search.${kind}Title`)}
        message={t(`search.${kind}Message`)}
      />
    );
  }

  const renderResult = ({ item: { lessonId, cardId, title, picture, line } }) => (
    <PictureCard
      testID="search-result"
      picture={picture}
      onPress={() => navigation.navigate('Lesson', { lessonId, cardId })}
    >
      <AppText variant="label">{title}</AppText>
      <LineText line={line} variant="caption" />
    </PictureCard>
  );

  return (
    <>
      <View style={styles.box}>
        <SearchBox autoFocus label={t('search.title')} value={query} onChangeText={setQuery} />
      </View>
      {/* A new list for each query starts at the top and draws only its first screenful at once. */}
      <CardList
        key={query}
        data={results}
        renderItem={renderResult}
        ListEmptyComponent={renderNothing()}
      />
    </>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: space.lg, paddingTop: space.lg } });
