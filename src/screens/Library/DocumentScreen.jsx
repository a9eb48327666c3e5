import ItemFrame from './ItemFrame.jsx';
import PdfViewer from './PdfViewer.jsx';

export default function DocumentScreen({ route }) {
  return <ItemFrame packId={route.params.packId} Viewer={PdfViewer} />;
}
