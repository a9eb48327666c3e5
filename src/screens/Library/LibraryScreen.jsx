import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import CardList from '../../components/CardList.jsx';
import ChoiceChips from '../../components/ChoiceChips.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import PackListState from '../../components/PackListState.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import SpeakerButton from '../../components/SpeakerButton.jsx';
import { space } from '../../constants/layout.js';
import { TOPIC_ICONS } from '../../constants/topics.js';
import { arrangeShelves, KEPT_SHELF, shouldOpenOnKept } from '../../domain/library/shelves.js';
import { useIsOnline } from '../../hooks/useDeviceState.js';
import { usePackList } from '../../hooks/usePacks.js';
import { useSpokenPrompt } from '../../hooks/useSpokenPrompt.js';
import ItemCard from './ItemCard.jsx';

const OWN_SHELVES = {
  other: { icon: 'albums', labelKey: 'library.otherTheme' },
  [KEPT_SHELF]: { icon: 'phone-portrait-outline', labelKey: 'library.kept' },
};

function describeShelf(t, id) {
  const { icon, labelKey } = OWN_SHELVES[id] ?? { icon: TOPIC_ICONS[id], labelKey: `topics.${id}` };
  return { value: id, icon, label: t(labelKey) };
}

export default function LibraryScreen() {
  const { t } = useTranslation();
  const list = usePackList();
  const isOnline = useIsOnline();
  const prompt = useSpokenPrompt('library');
  const [shelfId, setShelfId] = useState(
    shouldOpenOnKept(list.packs, isOnline) ? KEPT_SHELF : null,
  );
  const shelves = arrangeShelves(list.packs);
  const shelf = shelves.find(({ id }) => id === shelfId) ?? shelves[0];

  if (!shelf) {
    return (
      <Screen>
        <PackListState {...list} isEmpty />
      </Screen>
    );
  }
  return (
    <CardList
      data={shelf.items}
      renderItem={({ item }) => <ItemCard id={item.id} />}
      initialNumToRender={2}
      ListHeaderComponent={
        <View style={styles.header}>
          <Row isSpread>
            <AppText variant="heading">{t('library.theme')}</AppText>
            <SpeakerButton {...prompt} />
          </Row>
          <ChoiceChips
            label={t('library.theme')}
            options={shelves.map(({ id }) => describeShelf(t, id))}
            value={shelf.id}
            onChange={setShelfId}
          />
          {shelf.id !== KEPT_SHELF && <PackListState {...list} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="library-outline"
          title={t('library.nothingKeptTitle')}
          message={t('library.nothingKeptMessage')}
          action={{ icon: 'list', label: t('library.browse'), onPress: () => setShelfId(null) }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
