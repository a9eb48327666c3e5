import Picture from '../../components/Picture.jsx';
import { useFileSource } from '../../hooks/useFileSource.js';

export default function LessonPicture({ picture, isDescribed, style }) {
  return (
    <Picture
      source={useFileSource(picture?.path)}
      alt={isDescribed && picture?.alt}
      style={style}
    />
  );
}
