import Picture from '../../components/Picture.jsx';
import { useFileSource } from '../../hooks/useFileSource.js';

export default function ScenarioPicture({ picture, style }) {
  const source = useFileSource(picture?.path);
  return picture ? <Picture source={source} alt={picture.alt} style={style} /> : null;
}
