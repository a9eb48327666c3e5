import PackListState from '../../components/PackListState.jsx';
import { isPartlyHeld, listOfferedPacks } from '../../domain/packs/offer.js';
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
      {packs.map((pack) => (
        <PackCard
          key={pack.id}
          id={pack.id}
          language={language}
          isPartlyHeld={isPartlyHeld(pack, packs)}
        />
      ))}
    </>
  );
}
