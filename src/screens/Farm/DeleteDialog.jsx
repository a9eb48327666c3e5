import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog.jsx';
import InfoRow from '../../components/InfoRow.jsx';
import TextField from '../../components/TextField.jsx';
import { colors } from '../../constants/colors.js';
import { CONTENT_ICONS } from '../../constants/contentIcons.js';
import { describeDeletion } from '../../domain/farm/changes.js';
import { isExit } from '../../domain/farm/flock.js';
import { isTagAskedOnDeletion, readDeletion } from '../../domain/farm/forms.js';
import { KINDS } from '../../domain/farm/vocabulary.js';
import { useFarmActions, useFarmSnapshot } from '../../hooks/useFarm.js';
import { formatFrancs } from '../../utils/formatNumbers.js';
import { explain, word } from './words.js';

/** Says what goes with a record, money included, before deleting it. */
export default function DeleteDialog({ table, id, onDeleted, onClose }) {
  const { t } = useTranslation();
  const { remove } = useFarmActions();
  const { farm, counts, money } = useFarmSnapshot((current) => ({
    farm: current,
    ...describeDeletion(current, table, id),
  }));
  const [newTag, setNewTag] = useState('');
  const { request, problems } = readDeletion(farm, table, id, { newTag });
  const isTagAsked = isTagAskedOnDeletion(farm, table, id);

  const losses = [
    ...Object.entries(counts).map(([name, count]) => [
      CONTENT_ICONS[name],
      t(`contents.${name}`, { count }),
    ]),
    ...KINDS.filter((kind) => money[kind]).map((kind) => [
      word(t, kind).icon,
      t(`farm.deletion.${kind}`, { amount: formatFrancs(money[kind]) }),
    ]),
  ];

  return (
    <ConfirmDialog
      isOpen
      hasField={isTagAsked}
      title={t(`farm.${table}.deleteTitle`)}
      message={t(losses.length ? 'farm.deletion.losses' : 'farm.deletion.final')}
      confirm={{ isDisabled: Boolean(problems.newTag) }}
      onConfirm={() => remove(request).then(() => onDeleted())}
      onClose={onClose}
    >
      {losses.map(([icon, text]) => (
        <InfoRow key={text} icon={icon} variant="label" color={colors.text}>
          {text}
        </InfoRow>
      ))}
      {isExit(farm[table][id]) && <InfoRow icon="home">{t('farm.deletion.returns')}</InfoRow>}
      {isTagAsked && (
        <TextField
          icon="pricetag"
          label={t('farm.fields.newTag')}
          hint={t('farm.hints.newTag')}
          error={newTag && explain(t, problems.newTag)}
          autoCapitalize="characters"
          autoCorrect={false}
          value={newTag}
          onChangeText={setNewTag}
        />
      )}
    </ConfirmDialog>
  );
}
