title:
  fr: Insectes, oiseaux et rats
  text: Nudzodzoewo, xewo kple alegeliwo
  status: draft
s1:
  fr: "Des feuilles trouées, des tiges coupées, des épis vidés : qui a fait cela ?"
  text: "Aŋgbawo ŋɔ, atiwo lã, mɔlua ƒe tawo zu ƒuƒlu: ame kae wɔ esia?"
  status: draft
s3:
  fr: En bas-fond, en irrigué ou sur le plateau, cherchez le coupable avant d'agir.
  text: Le bali me, le agble si me wokplɔa tsi yina me alo le anyigba kɔkɔ dzi la, di nu si wɔe la hafi nàwɔ nane.
  status: draft
s2:
  fr: À eux seuls, les oiseaux peuvent prendre un sac sur 10, ou plus.
  text: Xewo ɖeɖe ate ŋu axɔ kotoku ɖeka le 10 me, alo esi wu nenema.
  status: draft
s4:
  fr: "Mais d'autres bêtes vous aident : araignées, libellules et petites guêpes mangent les mauvais insectes."
  text: "Gake lã bubuwo kpena ɖe ŋuwò: araignée-wo, libellule-wo kple guêpe suewo ɖua nudzodzoe vɔ̃ɖiawo."
  status: draft
s5:
  fr: Elles travaillent pour vous, gratuitement.
  text: Wowɔa dɔ na wò femaxee.
  status: draft
s6:
  fr: Traiter au hasard avec un insecticide coûte de l'argent et tue ces amies.
  text: Ne èhlẽ atike si wua nudzodzoewo dzodzro ko la, exɔa ga, eye wòwua xɔlɔ̃ siawo.
  status: draft
s7:
  fr: Un jeune riz remplace tout seul ses feuilles mangées.
  text: Mɔlu fɛ̃ ŋutɔ ɖɔlia eƒe aŋgba siwo woɖu.
  status: draft
s8:
  fr: Ne traitez pas pour ces trous pendant les 30 jours après le repiquage.
  text: Mègahlẽ atike ɖe do siawo ta le ŋkeke 30 siwo kplɔ mɔluviawo dodo ɖo me o.
  status: draft
s9:
  fr: En semis direct, cette règle vaut pendant les 40 jours après le semis.
  text: Ne èƒã nu tẽe la, se sia li na ŋkeke 40 tso gbe si nèƒãe dzi.
  status: draft
s10:
  fr: Mais si une masse de chenilles rase le champ, appelez le conseiller le jour même.
  text: Gake ne ŋɔ gbogbo aɖewo le agblea ɖum keŋ la, yɔ aɖaŋuɖola la gbe ma gbe ke.
  status: draft
s33:
  fr: Même plus tard, ne traitez jamais sans son avis, ni avec un produit du coton.
  text: Emegbe gɔ̃ hã la, mègahlẽ atike eƒe aɖaŋuɖoɖo manɔmee gbeɖe o, eye mègahlẽ ɖetifu ƒe atike gbeɖe o.
  status: draft
s34:
  fr: Écoutez d'abord la leçon sur les pesticides.
  text: Ɖo to nufiafia si ku ɖe agble atikewo ŋu gbã.
  status: draft
s11:
  fr: Le foreur est une chenille qui vit dans la tige.
  text: Foreur enye ŋɔ si nɔa mɔlua ƒe ati me.
  status: draft
s12:
  fr: La pousse du milieu sèche, ou bien l'épi sort blanc et vide.
  text: Alɔ yeye si le titina la ƒuna, alo mɔlua ƒe ta dona le ɣie kple ƒuƒlu.
  status: draft
s35:
  fr: Si vous tirez dessus, cela s'arrache facilement.
  text: Ne èhee la, ehona bɔbɔe.
  status: draft
s13:
  fr: Aucun produit ne remplira cet épi.
  text: Atike aɖeke mana ta ma nayɔ o.
  status: draft
s14:
  fr: Appelez le conseiller dès qu'une tige sur 10 est touchée.
  text: Yɔ aɖaŋuɖola la ne elé ati ɖeka le 10 me ko.
  status: draft
s15:
  fr: Après la récolte, enfouissez ou inondez les pieds coupés, où le foreur se cache.
  text: Le nuŋeŋe megbe la, ɖi takpo siwo me foreur bena ɖo, alo na tsi nanyrɔ wo.
  status: draft
s16:
  fr: Une tige creuse comme une feuille d'oignon est l'œuvre d'un petit moucheron.
  text: Ati si me do le abe sabala ƒe aŋgba ene la nye moucheron sue aɖe ƒe dɔ.
  status: draft
s36:
  fr: Elle ne donnera pas d'épi.
  text: Ati ma mato ta o.
  status: draft
s17:
  fr: Contre ce moucheron, plantez tôt, avec vos voisins, et évitez l'excès d'urée.
  text: Be nàxe mɔ na moucheron sia la, do mɔlu kaba, kple wò aƒelikawo, eye mègade urée wòasɔ gbɔ akpa o.
  status: draft
s18:
  fr: Sur le plateau, contre les termites, semez à temps et utilisez du compost bien mûr.
  text: Le anyigba kɔkɔ dzi, be nàxe mɔ na babawo la, ƒã nu le ɣeyiɣia dzi, eye nàzã compost si sɔ gbe nyuie.
  status: draft
s19:
  fr: Les oiseaux arrivent dès que le grain contient du lait.
  text: Xewo vana ne notsi ɖo kua me ko.
  status: draft
s20:
  fr: Gardez le champ à l'aube et en fin d'après-midi, et déplacez souvent les épouvantails.
  text: Dzɔ agblea ŋu le fɔŋli kple le ɣetrɔ me, eye nàɖɔli teƒe na nu siwo doa ŋɔdzi na xewo edziedzi.
  status: draft
s21:
  fr: "Relayez-vous entre adultes : les enfants restent à l'école."
  text: "Ame tsitsiwo neɖɔli wo nɔewo: ɖeviwo nanɔ suku."
  status: draft
s22:
  fr: Des tiges coupées en biais, près du sol, c'est le travail des rats.
  text: Ne wolã atiawo ɖe axadzi, te ɖe anyigba ŋu la, alegeliwo ƒe dɔe.
  status: draft
s23:
  fr: L'erreur, c'est de les combattre seul.
  text: Vodadaa enye be wò ɖeka nàwɔ aʋa kpli wo.
  status: draft
s24:
  fr: Nettoyez les diguettes et piégez avec le village, du labour jusqu'à 3 semaines après la plantation.
  text: Ŋlɔ diguette-awo dzi, eye nàɖo mɔ̃ kple kɔƒea me tɔwo, tso anyigba ŋɔŋlɔ dzi va se ɖe kɔsiɖa 3 le mɔlua dodo megbe.
  status: draft
s25:
  fr: "Ne posez jamais de grains empoisonnés : ils peuvent tuer enfants et animaux."
  text: "Mègada ku siwo me wode aɖii ɖi gbeɖe o: woate ŋu awu ɖeviwo kple lãwo."
  status: draft
s26:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s27:
  fr: Regardez votre riz de près chaque semaine.
  text: Lé ŋku ɖe wò mɔlua ŋu tsitotsito kɔsiɖa sia kɔsiɖa.
  status: draft
s28:
  fr: Protégez les araignées et les libellules.
  text: Kpɔ araignée-wo kple libellule-wo ta.
  status: draft
s29:
  fr: Luttez avec vos voisins contre les rats et les oiseaux, sans poison.
  text: Wò kple wò aƒelikawo miwɔ aʋa kple alegeliwo kple xewo, aɖi manɔmee.
  status: draft
s30:
  fr: Cette semaine, traversez votre champ et ouvrez 20 touffes.
  text: Le kɔsiɖa sia me la, zɔ to wò agblea me, eye nàʋu touffe 20 me.
  status: draft
s31:
  fr: Comptez les tiges saines, les tiges abîmées et les araignées.
  text: Xlẽ ati siwo le lãmesẽ me, ati siwo gblẽ kple araignée-awo.
  status: draft
s32:
  fr: Recommencez chaque semaine pour voir ce qui change.
  text: Gawɔe kɔsiɖa sia kɔsiɖa be nàkpɔ nu si le tɔtrɔm.
  status: draft
q1.prompt:
  fr: Laquelle de ces bêtes protège votre riz ?
  text: Lã siawo dometɔ kae kpɔa wò mɔlua ta?
  status: draft
q1.a:
  fr: Cette bête.
  text: Lã sia.
  status: draft
q1.b:
  fr: Cette bête.
  text: Lã sia.
  status: draft
q1.c:
  fr: Cette bête.
  text: Lã sia.
  status: draft
q1.explanation:
  fr: L'araignée mange les insectes qui attaquent le riz.
  text: Araignée ɖua nudzodzoe siwo gblẽa mɔlu.
  status: draft
q2.prompt:
  fr: Deux semaines après le repiquage, quelques feuilles sont trouées. Que faites-vous ?
  text: Kɔsiɖa eve le mɔluviawo dodo megbe la, aŋgba aɖewo ŋɔ. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je traite tout le champ aussitôt.
  text: Mahlẽ atike ɖe agble bliboa me enumake.
  status: draft
q2.b:
  fr: Je surveille sans traiter.
  text: Malé ŋku ɖe eŋu, eye nyemahlẽ atike o.
  status: draft
q2.c:
  fr: J'arrache toutes les touffes trouées.
  text: Maho touffe siwo katã ŋɔ.
  status: draft
q2.explanation:
  fr: Le jeune riz refait ses feuilles. Un traitement tuerait ses amies les araignées.
  text: Mɔlu fɛ̃ gatoa aŋgba bubuwo. Atike awu exɔlɔ̃ araignée-awo.
  status: draft
q3.prompt:
  fr: Ce matin, une masse de chenilles rase votre jeune riz. Que faites-vous ?
  text: Ŋdi sia la, ŋɔ gbogbo aɖewo le wò mɔlu fɛ̃a ɖum keŋ. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: J'appelle le conseiller aujourd'hui même.
  text: Mayɔ aɖaŋuɖola la egbe ke.
  status: draft
q3.b:
  fr: J'attends une semaine.
  text: Malala kɔsiɖa ɖeka.
  status: draft
q3.c:
  fr: Je donne plus d'urée.
  text: Made urée geɖe wu.
  status: draft
q3.explanation:
  fr: Ces chenilles peuvent détruire un champ très vite.
  text: Ŋɔ siawo ate ŋu atsrɔ̃ agble kabakaba.
  status: draft
q4.prompt:
  fr: Un épi blanc s'arrache facilement quand vous tirez. Qui est le coupable ?
  text: Mɔlu ƒe ta ɣi aɖe ho bɔbɔe esi nèhee. Nu kae wɔe?
  status: draft
q4.a:
  fr: Un oiseau.
  text: Xe.
  status: draft
q4.b:
  fr: Une maladie des feuilles.
  text: Aŋgbawo ƒe dɔléle.
  status: draft
q4.c:
  fr: Le foreur de tige.
  text: Foreur si nɔa ati me.
  status: draft
q4.explanation:
  fr: Le foreur a rongé la tige de l'intérieur.
  text: Foreur la ɖu atia le eme.
  status: draft
q5.prompt:
  fr: Vous trouvez des tiges coupées en biais, près du sol. Qui est passé ?
  text: Èkpɔ ati siwo wolã ɖe axadzi, te ɖe anyigba ŋu. Nu kawoe to afi ma?
  status: draft
q5.a:
  fr: Des rats.
  text: Alegeliwo.
  status: draft
q5.b:
  fr: Des oiseaux.
  text: Xewo.
  status: draft
q5.c:
  fr: Des moucherons.
  text: Moucheron-wo.
  status: draft
q5.explanation:
  fr: Le rat coupe la tige en biais, près de sa base.
  text: Alegeli lãa atia ɖe axadzi, te ɖe egɔme ŋu.
  status: draft
q6.prompt:
  fr: Les foreurs ont attaqué cette année. Que faites-vous des pieds coupés, après la récolte ?
  text: Foreur-wo gblẽ nu le ƒe sia me. Nu ka nàtsɔ takpoawo awɔ le nuŋeŋe megbe?
  status: draft
q6.a:
  fr: Je les laisse repousser.
  text: Mana woagato.
  status: draft
q6.b:
  fr: Je les enfouis par un labour.
  text: Maŋlɔ anyigba aɖi wo.
  status: draft
q6.c:
  fr: Je les laisse sur pied.
  text: Magblẽ wo ɖe tsitre.
  status: draft
q6.explanation:
  fr: Le foreur se cache dans les pieds coupés en attendant le prochain riz.
  text: Foreur bena ɖe takpoawo me nɔa mɔlu si gbɔna lalam.
  status: draft
q7.prompt:
  fr: Les rats sont nombreux au moment du labour. Que faites-vous ?
  text: Alegeliwo bɔ esime wole anyigba ŋlɔm. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je les chasse seul.
  text: Nye ɖeka manya wo.
  status: draft
q7.b:
  fr: Je pose des grains empoisonnés.
  text: Mada ku siwo me wode aɖii ɖi.
  status: draft
q7.c:
  fr: Je piège avec tout le village.
  text: Nye kple kɔƒe bliboa míaɖo mɔ̃.
  status: draft
q7.explanation:
  fr: La lutte réussit ensemble. Le poison peut tuer des enfants et des animaux.
  text: Aʋa la dzea edzi ne wowɔe ɖekae. Aɖi ate ŋu awu ɖeviwo kple lãwo.
  status: draft
q8.prompt:
  fr: À quel moment gardez-vous surtout le champ contre les oiseaux ?
  text: Ɣekaɣi koŋ nàdzɔ agblea ŋu ɖe xewo ta?
  status: draft
q8.a:
  fr: À l'aube et en fin d'après-midi.
  text: Le fɔŋli kple le ɣetrɔ me.
  status: draft
q8.b:
  fr: En plein midi.
  text: Le ŋdɔ ga wuieve.
  status: draft
q8.c:
  fr: Au milieu de la nuit.
  text: Le zãtitina.
  status: draft
q8.explanation:
  fr: Les oiseaux viennent surtout manger tôt le matin et avant le soir.
  text: Xewo vaa nu ɖu ge wu le ŋdi kanya kple hafi fiẽ naɖo.
  status: draft
q9.prompt:
  fr: Des tiges ressemblent à des feuilles d'oignon. Que changerez-vous la prochaine fois ?
  text: Ati aɖewo ɖi sabala ƒe aŋgbawo. Nu ka nàtrɔ ɣebubuɣi?
  status: draft
q9.a:
  fr: Je mettrai plus d'urée.
  text: Made urée geɖe wu.
  status: draft
q9.b:
  fr: Je planterai tôt.
  text: Mado mɔlu kaba.
  status: draft
q9.c:
  fr: Je planterai après mes voisins.
  text: Mado mɔlu le nye aƒelikawo megbe.
  status: draft
q9.explanation:
  fr: Ce moucheron attaque surtout le riz tardif ou trop nourri en urée.
  text: Mɔlu si wodo tsi megbe, alo esi kpɔ urée akpa koŋue moucheron sia gblẽna.
  status: draft
q10.prompt:
  fr: Quand commencez-vous à garder le champ contre les oiseaux ?
  text: Ɣekaɣi nàdze agblea ŋu dzɔdzɔ gɔme ɖe xewo ta?
  status: draft
q10.a:
  fr: Quand le grain est dur.
  text: Ne kua sẽ.
  status: draft
q10.b:
  fr: Dès que le grain est en lait.
  text: Ne notsi ɖo kua me ko.
  status: draft
q10.c:
  fr: Seulement la veille de la récolte.
  text: Ŋkeke ɖeka ko do ŋgɔ na nuŋeŋe.
  status: draft
q10.explanation:
  fr: Les oiseaux vident déjà les grains en lait, bien avant la récolte.
  text: Xewo noa notsi si le kuawo me xoxo, do ŋgɔ na nuŋeŋe ʋĩi.
  status: draft
alt.scouting:
  fr: Une cultivatrice écarte une touffe de riz, sur un trajet en pointillé qui traverse le champ, marqué 20.
  text: Nyɔnu agbledela le mɔlu touffe me ʋum, le mɔ si wota to agblea me dzi, kple xexlẽme 20.
  status: draft
alt.allies:
  fr: Une araignée, une libellule et une petite guêpe chassent des insectes sur le riz, chacune avec une coche.
  text: Araignée, libellule kple guêpe sue le nudzodzoewo lém le mɔlua ŋu, ɖe sia ɖe kple dzesi nyui.
  status: draft
alt.chewed-leaves:
  fr: Une jeune touffe aux feuilles un peu trouées, puis, après une flèche, la même touffe avec de nouvelles feuilles entières.
  text: Touffe fɛ̃ si ƒe aŋgbawo ŋɔ vie; le aŋutrɔ megbe la, touffe ma ke kple aŋgba yeye blibowo.
  status: draft
alt.borer:
  fr: Une tige de riz fendue montre une chenille, entre une touffe à la pousse centrale sèche et une touffe à l'épi blanc.
  text: Ŋɔ le mɔlu ƒe ati si me wodze me, le touffe si ƒe titina alɔ ƒu kple touffe si ƒe ta le ɣie dome.
  status: draft
alt.guarding:
  fr: Au lever du soleil, un adulte tire une corde à boîtes pour chasser de petits oiseaux d'une rizière en épis.
  text: Esi ɣe le dzedzem la, ame tsitsi le ka si ŋu nugoewo le hem be yeanya xe suewo le mɔlugble si to ta me.
  status: draft
alt.rat-cut:
  fr: Un rat près de tiges de riz coupées en biais à leur base, devant son terrier dans une diguette herbeuse.
  text: Alegeli le mɔlu ƒe ati siwo gɔme wolã ɖe axadzi gbɔ, le eƒe do si le diguette si dzi gbe to me la ŋgɔ.
  status: draft
alt.animal-caterpillar:
  fr: Une chenille sur un plant de riz.
  text: Ŋɔ le mɔluvi ŋu.
  status: draft
alt.animal-bird:
  fr: Un petit oiseau à bec rouge sur un plant de riz.
  text: Xe sue si ƒe nu le dzĩ le mɔluvi dzi.
  status: draft
alt.animal-spider:
  fr: Une araignée sur un plant de riz.
  text: Araignée le mɔluvi ŋu.
  status: draft
alt.onion-leaf:
  fr: Une touffe de riz porte un long tube pâle et creux, comme une feuille d'oignon, avec un petit moucheron agrandi dans un rond.
  text: Ati didi si fu, si me do le abe sabala ƒe aŋgba ene la le mɔlu touffe me; woɖe moucheron sue fia wòlolo le fli nogo me.
  status: draft
