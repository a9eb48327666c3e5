import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import CardList from '../../components/CardList.jsx';
import Loading from '../../components/Loading.jsx';
import { space } from '../../constants/layout.js';
import TroubleNotice from './TroubleNotice.jsx';

/** A list fed by useForumPages. Pages cost data, so the next one comes only on a tap. */
export default function PagedList({ paging, header, footer, ...props }) {
  const { t } = useTranslation();
  const { cursor, isLoading, trouble, moreTrouble, loadMore, refresh } = paging;
  const next = cursor
    ? { icon: 'chevron-down', label: t('forum.list.more'), onPress: () => loadMore(cursor) }
    : props.data.length > 0 && {
        icon: 'refresh',
        label: t('forum.list.refresh'),
        onPress: refresh,
      };
  return (
    <CardList
      refreshing={false}
      onRefresh={refresh}
      ListHeaderComponentStyle={styles.stack}
      ListHeaderComponent={
        <>
          {header}
          <TroubleNotice trouble={trouble} onRetry={refresh} />
        </>
      }
      ListFooterComponentStyle={styles.stack}
      ListFooterComponent={
        <>
          {footer}
          <TroubleNotice trouble={moreTrouble} />
          {isLoading ? <Loading /> : !trouble && next && <Button variant="secondary" {...next} />}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: space.md } });
