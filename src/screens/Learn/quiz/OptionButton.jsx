import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlankedWords from '../../../components/FlankedWords.jsx';
import Icon from '../../../components/Icon.jsx';
import Touchable from '../../../components/Touchable.jsx';
import { colors } from '../../../constants/colors.js';
import { cardSurface, space } from '../../../constants/layout.js';
import LessonPicture from '../LessonPicture.jsx';
import LineText from '../LineText.jsx';

// A mark belongs to a place on the screen, never to an option, so it gives nothing away.
const MARKS = [
  { name: 'ellipse', color: colors.blue },
  { name: 'square', color: colors.orange },
  { name: 'triangle', color: colors.purple },
];

const VERDICTS = {
  right: { name: 'checkmark-circle', color: colors.success },
  wrong: { name: 'close-circle', color: colors.error },
};

/** `verdict` is right or wrong once the question is answered, for the options that it concerns. */
export default function OptionButton({
  option,
  place,
  isChosen,
  isSpoken,
  isTranslated,
  verdict,
  ...props
}) {
  const { t } = useTranslation();
  const mark = MARKS[place];
  const state = VERDICTS[verdict] ?? {
    name: isChosen ? 'radio-button-on' : 'radio-button-off',
    color: isChosen ? mark.color : colors.outline,
  };
  const name = option.picture?.alt ?? option.text;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={verdict ? `${t(`quiz.${verdict}Option`)} : ${name}` : name}
      testID={`option-${option.id}`}
      style={[
        styles.option,
        isChosen && { borderColor: mark.color },
        isSpoken && styles.spoken,
        styles[verdict],
      ]}
      {...props}
    >
      <FlankedWords
        shouldStayBeside={Boolean(option.picture)}
        before={<Icon size={32} {...mark} />}
        after={<Icon size={28} {...state} />}
      >
        <View testID={isSpoken ? 'spoken-option' : undefined}>
          {option.picture ? (
            <LessonPicture picture={option.picture} maxWidth={168} />
          ) : (
            <LineText line={option} isTranslated={isTranslated} />
          )}
        </View>
      </FlankedWords>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    ...cardSurface,
    justifyContent: 'center',
    minHeight: 68,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  spoken: { backgroundColor: colors.limePale, boxShadow: `0 0 0 3px ${colors.limeDark}` },
  right: { borderColor: colors.success, backgroundColor: colors.successPale },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorPale },
});
