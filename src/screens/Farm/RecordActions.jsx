import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.jsx';
import Row from '../../components/Row.jsx';
import DeleteButton from './DeleteButton.jsx';
import { showForm } from './formRoutes.js';

export default function RecordActions({ table, id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row shouldWrap>
      <Button
        variant="secondary"
        icon="pencil"
        label={t('common.edit')}
        style={styles.button}
        onPress={() => showForm(navigation, { table, id })}
      />
      <DeleteButton table={table} id={id} style={styles.button} onDeleted={navigation.goBack} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
