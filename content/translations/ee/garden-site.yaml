title:
  fr: Choisir le terrain du jardin
  text: Anyigba tiatia na abɔa
  status: draft
s1:
  fr: Vous travaillez dur, mais vos légumes restent petits et jaunes.
  text: Èle dɔ sesẽ wɔm, gake wò amagbewo tsi sue eye wowɔ aŋgbaɖiɖi.
  status: draft
s2:
  fr: Souvent, le problème vient du terrain.
  text: Zi geɖe la, anyigbaa gbɔe kuxia tsona.
  status: draft
s3:
  fr: Il manque de soleil, ou l'eau y reste après la pluie.
  text: Ŋdɔ meʋuna ɖe edzi nyuie o, alo tsi xana ɖe edzi le tsidzadza megbe.
  status: draft
s4:
  fr: Un mauvais terrain demande autant de travail qu'un bon terrain.
  text: Dɔ si anyigba nyui biana la ke anyigba gbegblẽ hã biana.
  status: draft
s5:
  fr: Par exemple, un panier de tomates se vend 6 000 francs.
  text: Le kpɔɖeŋu me, wodzraa timati kusi ɖeka franc 6 000.
  status: draft
s6:
  fr: Cinq paniers perdus, ce sont 30 000 francs en moins.
  text: Ne kusi atɔ̃ bu la, franc 30 000 ye bu ɖe wò.
  status: draft
s7:
  fr: Choisissez un terrain en plein soleil, près d'une piste vers le marché.
  text: Tia anyigba si dzi ŋdɔ ʋuna ɖo nyuie, eye wòte ɖe mɔ si yi asime la ŋu.
  status: draft
s8:
  fr: La terre doit être souple et boire vite la pluie.
  text: Ele be anyigbaa nabɔbɔ eye wòano tsi kaba ne tsi dza.
  status: draft
s9:
  fr: Restez loin des ordures, des latrines et des caniveaux.
  text: Te ɖa xaa tso gbeɖuɖɔ, afɔdzi kple caniveau gbɔ.
  status: draft
s10:
  fr: Faites une clôture contre les animaux.
  text: Tɔ kpɔ be lãwo nagage ɖe eme o.
  status: draft
s11:
  fr: Votre eau doit durer jusqu'à la fin de la saison sèche.
  text: Ele be wò tsi nanɔ anyi va se ɖe dzomeŋɔli ƒe nuwuwu.
  status: draft
s35:
  fr: Près de la mer, vérifiez que l'eau du puits n'est pas salée.
  text: Ne èle ƒuta la, kpɔ egbɔ be dze mele vudoa me tsia me o.
  status: draft
s12:
  fr: Une planche, c'est une bande de terre préparée pour les légumes.
  text: Kpo enye anyigba ƒe akpa legbee si wodzra ɖo na amagbewo.
  status: draft
s13:
  fr: Faites seulement les planches que votre puits peut arroser.
  text: Wɔ kpo siwo wò vudoa me tsi asu na la ko.
  status: draft
s14:
  fr: "Si vous arrosez à la main, commencez avec 200 m² : vingt grands pas sur dix."
  text: "Ne asie nètsɔ dea tsi la, dze egɔme kple m² 200: afɔɖeɖe gã blaeve le didime, ewo le kekeme."
  status: draft
s15:
  fr: Arrachez quelques vieux pieds de tomate ou de gombo.
  text: Ho timati alo gombo ƒe ati xoxo ʋɛ aɖewo.
  status: draft
s16:
  fr: Des boules sur leurs racines signalent de tout petits vers, les nématodes.
  text: Ne nu nogowo le woƒe kewo ŋu la, efia be ŋɔvi suesuesue siwo woyɔna be nématodes la li.
  status: draft
s17:
  fr: Dans ce cas, semez du maïs, du sorgho ou de l'arachide.
  text: Ne ele nenema la, ƒã bli, sorgho alo azi.
  status: draft
s18:
  fr: Évitez le gombo et l'adémè, car ils nourrissent ces vers.
  text: Mègaƒã gombo kple adémè o, elabena wonaa nuɖuɖu ŋɔvi siawo.
  status: draft
s19:
  fr: Sur chaque planche, changez de culture chaque année.
  text: Trɔ nuku si nèdona ɖe kpo ɖe sia ɖe dzi ƒe sia ƒe.
  status: draft
s20:
  fr: Cultivez la tomate la première année, et le maïs la deuxième.
  text: Do timati le ƒe gbãtɔ me, eye nàƒã bli le ƒe evelia me.
  status: draft
s36:
  fr: La troisième année, semez du haricot ou du soja.
  text: Le ƒe etɔ̃lia me la, ƒã ayi alo soja.
  status: draft
s21:
  fr: En région Maritime, sans arrosage au champ, semez la tomate en mai ou juin.
  text: Le Maritime nutome la, ne màde tsi agblea o la, ƒã timati le dame (mai) alo masa (juin) me.
  status: draft
s37:
  fr: Si vous pouvez arroser, semez-la dès mars ou avril.
  text: Ne àte ŋu ade tsii la, ƒãe tso tedoxe (mars) alo afɔfĩe (avril) me.
  status: draft
s22:
  fr: Dans les Savanes, cultivez la tomate de novembre à mars.
  text: Le Savanes nutome la, do timati tso adeɛmekpɔxe (novembre) va se ɖe tedoxe (mars).
  status: draft
s23:
  fr: Semez l'oignon en saison sèche et fraîche, de novembre à janvier.
  text: Ƒã sabala le dzomeŋɔli esime yame fa, tso adeɛmekpɔxe (novembre) va se ɖe dzove (janvier).
  status: draft
s24:
  fr: L'erreur courante, c'est de planter le gboma après la tomate.
  text: Vodada si bɔ enye be woado gboma le timati yome.
  status: draft
s25:
  fr: Tomate, piment, gboma et aubergine sont de la même famille.
  text: Timati, atadi, gboma kple agbitsa nye ƒome ɖeka.
  status: draft
s26:
  fr: Ils ont les mêmes maladies, et ces maladies restent dans la terre.
  text: Dɔléle ɖeka mawo ke léa wo katã, eye dɔléle siawo tsia anyigba me.
  status: draft
s27:
  fr: Ne les plantez jamais l'un après l'autre.
  text: Mègado wo ɖe wo nɔewo yome gbeɖe o.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s29:
  fr: Choisissez un terrain avec du soleil et de l'eau toute la saison.
  text: Tia anyigba si akpɔ ŋdɔ kple tsi le agbledeɣia katã me.
  status: draft
s30:
  fr: Regardez les vieilles racines avant de planter.
  text: Lé ŋku ɖe ke xoxoawo ŋu hafi nàdo nu.
  status: draft
s31:
  fr: Après la tomate, cultivez une plante d'une autre famille.
  text: Le timati megbe la, do nuku si tso ƒome bubu me.
  status: draft
s32:
  fr: Cette semaine, dessinez vos planches sur un carton ou dans un cahier.
  text: Le kɔsiɖa sia me la, ta wò kpowo ɖe carton dzi alo ɖe agbalẽ me.
  status: draft
s33:
  fr: Sur chaque planche, dessinez ses deux dernières cultures.
  text: Ta nuku eve mamlɛ siwo nèdo ɖe kpo ɖe sia ɖe dzi la ɖe edzi.
  status: draft
s34:
  fr: Puis arrachez quelques vieilles racines et cherchez les boules.
  text: Emegbe ho ke xoxo ʋɛ aɖewo, eye nàdi nu nogoawo le wo ŋu.
  status: draft
q1.prompt:
  fr: On vous propose trois terrains près d'un puits. Lequel choisissez-vous ?
  text: Wofia anyigba etɔ̃ siwo te ɖe vudo ŋu la wò. Kae nàtia?
  status: draft
q1.a:
  fr: Celui qui est en plein soleil.
  text: Esi dzi ŋdɔ ʋuna ɖo nyuie.
  status: draft
q1.b:
  fr: Celui qui est sous de grands arbres.
  text: Esi le ati gãwo te.
  status: draft
q1.c:
  fr: Celui qui garde les flaques de pluie.
  text: Esi dzi tsi xana ɖo ne tsi dza.
  status: draft
q1.explanation:
  fr: Les légumes veulent du soleil et une terre qui boit la pluie.
  text: Amagbewo hiã ŋdɔ kple anyigba si noa tsi.
  status: draft
q2.prompt:
  fr: Votre puits baisse beaucoup en saison sèche. Combien de planches faites-vous ?
  text: Wò vudoa me tsi ɖiɖina ŋutɔ le dzomeŋɔli. Kpo nenie nàwɔ?
  status: draft
q2.a:
  fr: Autant que mon voisin.
  text: Agbɔsɔsɔ si nye aƒelika wɔ.
  status: draft
q2.b:
  fr: Assez pour couvrir tout le terrain.
  text: Esiwo axɔ anyigba bliboa dzi.
  status: draft
q2.c:
  fr: Seulement celles que le puits peut arroser.
  text: Esiwo vudoa me tsi asu na la ko.
  status: draft
q2.explanation:
  fr: L'eau doit durer jusqu'à la fin de la saison sèche.
  text: Ele be tsia nanɔ anyi va se ɖe dzomeŋɔli ƒe nuwuwu.
  status: draft
q3.prompt:
  fr: Vos vieilles racines de tomate portent des boules. Que semez-vous ensuite ?
  text: Nu nogowo le wò timati ƒe ke xoxowo ŋu. Nu ka nàƒã ɖe eyome?
  status: draft
q3.a:
  fr: Du gombo.
  text: Gombo.
  status: draft
q3.b:
  fr: Du sorgho.
  text: Sorgho.
  status: draft
q3.c:
  fr: De l'adémè.
  text: Adémè.
  status: draft
q3.explanation:
  fr: Le sorgho prive ces petits vers de nourriture. Le gombo et l'adémè les multiplient.
  text: Sorgho nana dɔ wua ŋɔvi sue siawo. Gombo kple adémè nana wodzina ɖe edzi.
  status: draft
q4.prompt:
  fr: Votre récolte de tomates est finie. Que mettez-vous sur cette planche ?
  text: Ègbe wò timatiwo vɔ. Nu ka nàdo ɖe kpo sia dzi?
  status: draft
q4.a:
  fr: Du piment.
  text: Atadi.
  status: draft
q4.b:
  fr: Encore de la tomate.
  text: Timati ake.
  status: draft
q4.c:
  fr: Du maïs.
  text: Bli.
  status: draft
q4.explanation:
  fr: Le maïs est d'une autre famille. Il fait reculer les maladies de la tomate.
  text: Bli tso ƒome bubu me. Eɖea timati ƒe dɔlélewo dzi kpɔtɔna.
  status: draft
q5.prompt:
  fr: Quels légumes sont de la même famille que la tomate ?
  text: Amagbe kawoe le ƒome ɖeka me kple timati?
  status: draft
q5.a:
  fr: Le gboma et l'aubergine.
  text: Gboma kple agbitsa.
  status: draft
q5.b:
  fr: Le gombo et l'adémè.
  text: Gombo kple adémè.
  status: draft
q5.c:
  fr: L'oignon et le haricot.
  text: Sabala kple ayi.
  status: draft
q5.explanation:
  fr: Tomate, piment, gboma et aubergine ont les mêmes maladies.
  text: Dɔléle ɖeka mawo ke léa timati, atadi, gboma kple agbitsa.
  status: draft
q6.prompt:
  fr: Quel est le bon moment pour semer l'oignon ?
  text: Ɣeyiɣi kae nyo be woaƒã sabala?
  status: draft
q6.a:
  fr: Aux premières pluies.
  text: Ne tsi gbãtɔwo dza.
  status: draft
q6.b:
  fr: En saison sèche et fraîche.
  text: Le dzomeŋɔli esime yame fa.
  status: draft
q6.c:
  fr: Au milieu de la saison des pluies.
  text: Le tsidzaŋɔli ƒe titina.
  status: draft
q6.explanation:
  fr: L'oignon se sème de novembre à janvier, quand il fait sec et frais.
  text: Woƒãa sabala tso adeɛmekpɔxe (novembre) va se ɖe dzove (janvier), esime yame ƒu eye wòfa.
  status: draft
q7.prompt:
  fr: Que signalent des boules sur les racines de tomate ?
  text: Nu ka nu nogo siwo le timati ƒe kewo ŋu la fia?
  status: draft
q7.a:
  fr: De petits vers dans la terre.
  text: Ŋɔvi suewo le anyigba me.
  status: draft
q7.b:
  fr: Une terre bien nourrie.
  text: Anyigbaa kpɔ nuɖuɖu nyuie.
  status: draft
q7.c:
  fr: Un manque d'eau.
  text: Tsi mesu o.
  status: draft
q7.explanation:
  fr: Ces vers sont les nématodes. Ils abîment les racines.
  text: Ŋɔvi siawoe nye nématodes. Wogblẽa keawo.
  status: draft
alt.bad-site:
  fr: Des plants de tomate jaunis poussent dans des flaques, à l'ombre d'un grand arbre, près d'une latrine et d'un tas d'ordures.
  text: Timati siwo wɔ aŋgbaɖiɖi la le tsi xaxa me le ati gã aɖe ƒe vɔvɔli te, le afɔdzi kple aɖukpo gbɔ.
  status: draft
alt.good-site:
  fr: Un jardin clôturé en plein soleil montre des planches de légumes verts, un puits couvert et une piste vers le marché.
  text: Abɔ si ŋu wotɔ kpɔ ɖo la le ŋdɔ me, kple amagbe mumu ƒe kpowo, vudo si nu wotu kple mɔ si yi asime.
  status: draft
alt.root-knots:
  fr: Deux racines de tomate sont vues de près, l'une fine et lisse avec une coche, l'autre couverte de boules avec une croix.
  text: "Timati ƒe ke eve: ɖeka le lɛe, ezrɔ̃ eye dzesi nyui le eŋu; nu nogowo xɔ evelia ŋu eye atitsoga le eŋu."
  status: draft
alt.one-family:
  fr: Un même cercle entoure quatre plants avec leurs fruits, une tomate, un piment, un gboma et une aubergine, aux feuilles pareillement tachées.
  text: "Fli nogo ɖeka ƒo xlã ati ene kple woƒe tsetsewo: timati, atadi, gboma kple agbitsa, eye dzesi ɖeka mawo ke le woƒe aŋgbawo ŋu."
  status: draft
alt.rotation:
  fr: Trois planches reliées en rond par des flèches portent la tomate en 1, le maïs en 2 et le haricot en 3.
  text: "Aŋutrɔwo do ka kple kpo etɔ̃ ƒo xlã: timati le 1 dzi, bli le 2 dzi, eye ayi le 3 dzi."
  status: draft
alt.garden-plan:
  fr: Une maraîchère dessine ses quatre planches dans un cahier, avec deux légumes par planche et une racine arrachée posée à côté.
  text: Nyɔnu agbledela aɖe le eƒe kpo eneawo tam ɖe agbalẽ me, amagbe eve le kpo ɖe sia ɖe dzi, eye ke si woho la le exa.
  status: draft
alt.lost-baskets:
  fr: Cinq paniers vides près de plants de tomate jaunis, avec des billets qui s'envolent, marqués 30 000 F.
  text: Kusi ƒuƒlu atɔ̃ le timati siwo wɔ aŋgbaɖiɖi gbɔ, eye gagbalẽ siwo ŋu woŋlɔ 30 000 F ɖo la le dzodzom.
  status: draft
alt.well-and-beds:
  fr: Un puits plein vu en coupe près de trois planches vertes porte une coche, à côté d'un puits vide près de huit planches desséchées, marqué d'une croix.
  text: Vudo si yɔ kple tsi le kpo mumu etɔ̃ gbɔ kple dzesi nyui, eye vudo ƒuƒlu le kpo ƒuƒu enyi gbɔ kple atitsoga.
  status: draft
