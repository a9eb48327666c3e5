import PackListState from '../../components/PackListState.jsx';
import { listOfferedPacks } from '../../domain/packs/offer.js';
import { useLanguage } from '../../hooks/useLanguage.js';
import { usePackList } from '../../hooks/usePacks.js';
import PackCard from './PackCard.jsx';

export default function PackCards() {
  const { language } = useLanguage();
  const list = usePackList();
  const packs = listOfferedPacks(list.packs, language);
  return (
    <>
      <PackListState {...list} isEmpty={packs.length === 0} />
      {packs.map(({ id }) => (
        <PackCard key={id} id={id} language={language} />
      ))}
    </>
  );
}
