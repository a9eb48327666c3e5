import { StyleSheet } from 'react-native';
import Picture from '../../components/Picture.jsx';
import { useFileSource } from '../../hooks/useFileSource.js';

export default function ScenarioPicture({ picture, isCover }) {
  const source = useFileSource(picture?.path);
  if (!picture) return null;
  return <Picture source={source} alt={picture.alt} style={isCover && styles.cover} />;
}

const styles = StyleSheet.create({ cover: { aspectRatio: 16 / 9 } });
