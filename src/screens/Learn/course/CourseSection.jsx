import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ContentTitle from '../../../components/ContentTitle.jsx';
import FlankedWords from '../../../components/FlankedWords.jsx';
import Icon from '../../../components/Icon.jsx';
import IconDisc from '../../../components/IconDisc.jsx';
import LanguageLabels from '../../../components/LanguageLabels.jsx';
import Notice from '../../../components/Notice.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { colors } from '../../../constants/colors.js';
import { space, target } from '../../../constants/layout.js';
import { TOPIC_ICONS } from '../../../constants/topics.js';
import { useLanguage } from '../../../hooks/useLanguage.js';
import PictureCard from '../PictureCard.jsx';
import CompletionButton from './CompletionButton.jsx';
import PassedBar from './PassedBar.jsx';

export default memo(function CourseSection({ course }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language } = useLanguage();
  const { topic } = course;
  return (
    <View style={styles.section}>
      <Touchable
        testID={`course-${topic}`}
        aria-label={course.title}
        onPress={() => navigation.navigate('CoursePath', { topic })}
        style={styles.heading}
      >
        <FlankedWords
          before={
            <IconDisc name={TOPIC_ICONS[topic]} ground={colors.forestLight} color={colors.lime} />
          }
          after={<Icon name="chevron-forward" color={colors.muted} />}
        >
          <ContentTitle of={course} variant="title" />
        </FlankedWords>
      </Touchable>
      <LanguageLabels isDraft={course.isDraft} />
      {course.language !== language && (
        <Notice
          icon="language"
          message={t('learn.otherLanguage')}
          action={{
            icon: 'arrow-down-circle',
            label: t('packs.download'),
            style: styles.download,
            onPress: () => navigation.navigate('PackList'),
          }}
        />
      )}
      <CompletionButton course={course} />
      {course.modules.map(({ id, lessons, ...titles }) => (
        <PictureCard
          key={id}
          testID={`module-${id}`}
          picture={lessons[0].picture}
          onPress={() => navigation.navigate('CoursePath', { topic, moduleId: id })}
        >
          <ContentTitle of={titles} />
          <PassedBar lessons={lessons} />
        </PictureCard>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  download: { minHeight: target.large },
  section: { gap: space.sm },
  heading: { justifyContent: 'center', minHeight: target.large },
});
