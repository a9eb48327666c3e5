import ItemFrame from './ItemFrame.jsx';
import VideoViewer from './VideoViewer.jsx';

export default function VideoScreen({ route }) {
  return <ItemFrame packId={route.params.packId} Viewer={VideoViewer} />;
}
