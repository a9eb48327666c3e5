import Picture from '../../components/Picture.jsx';
import { useFileSource } from '../../hooks/useFileSource.js';

export default function LessonPicture({ picture, isDescribed, ...props }) {
  return (
    <Picture source={useFileSource(picture?.path)} alt={isDescribed && picture?.alt} {...props} />
  );
}
