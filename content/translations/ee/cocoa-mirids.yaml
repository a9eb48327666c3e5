title:
  fr: Les mirides et les foreurs
  text: Miride-wo kple foreur-wo
  status: draft
s1:
  fr: Vos cabosses portent beaucoup de petits points noirs, un peu creux.
  text: Dzesi yibɔ sue geɖe siwo de do vie la le wò kokotsetsewo ŋu.
  status: draft
s2:
  fr: Des rameaux, les petites branches, meurent en gardant leurs feuilles brunes.
  text: Alɔdze sue aɖewo kuna, eye woƒe aŋgba kɔdzẽwo tsia wo ŋu.
  status: draft
s3:
  fr: On accuse souvent la sécheresse.
  text: Zi geɖe la, kuɖiɖie wobua fɔe.
  status: draft
s4:
  fr: Mais ce sont les piqûres des mirides, des insectes appelés aussi capsides.
  text: Gake miride, nudzodzoe siwo wogayɔna be capside lae te wo.
  status: draft
s5:
  fr: Les mirides peuvent vous prendre un sac sur quatre.
  text: Miride-wo ate ŋu axɔ kotoku ɖeka le ene me le asiwò.
  status: draft
s6:
  fr: Ils attaquent souvent 20 à 30 arbres voisins.
  text: Zi geɖe la, wodzea ati 20 va ɖo 30 siwo te ɖe wo nɔewo ŋu dzi.
  status: draft
s7:
  fr: Cela commence là où le soleil entre, par un trou dans le feuillage.
  text: Edzea egɔme le afi si ŋdɔ toa do si le aŋgbawo me gena ɖe eme le.
  status: draft
s8:
  fr: Le miride est brun comme l'écorce.
  text: Miride le kɔdzẽ abe ati ƒe tsro ene.
  status: draft
s9:
  fr: Il mesure à peine 1 cm, comme l'ongle du petit doigt.
  text: Eƒe didime anɔ cm 1 ko, abe asibidɛ suetɔ ƒe fetsu ene.
  status: draft
s10:
  fr: Ses petits sont ronds et sans ailes.
  text: Viawo le nogo, eye aʋala mele wo ŋu o.
  status: draft
s11:
  fr: Cherchez-les tôt le matin, sous la queue des cabosses.
  text: Di wo ŋdi kanya, le kokotsetsewo ƒe ka te.
  status: draft
s12:
  fr: Regardez aussi dans les fourches, et sur les gourmands, ces pousses qui montent tout droit.
  text: Kpɔ afi siwo alɔdzewo ma le hã, kple gourmand, alɔ yeye siwo yia dzi tẽe la ŋu.
  status: draft
s13:
  fr: De juillet à avril, visitez le champ toutes les deux semaines.
  text: Tso siamlɔm (juillet) va se ɖe afɔfĩe (avril) la, kpɔ agblea ɖa kɔsiɖa eve ɖe sia ɖe.
  status: draft
s14:
  fr: Traversez-le d'un coin au coin opposé, en examinant vingt arbres.
  text: Zɔ tso dzogoe ɖeka dzi yi dzogoe si dze ŋgɔe dzi, eye nàlé ŋku ɖe ati blaeve ŋu.
  status: draft
s15:
  fr: Si vous trouvez des mirides vivants et des piqûres fraîches, appelez le conseiller.
  text: Ne èkpɔ miride gbagbewo kple teƒe siwo wote yeyee la, yɔ aɖaŋuɖola la.
  status: draft
s16:
  fr: Il vous dira s'il faut traiter, et avec quel produit autorisé.
  text: Agblɔ na wò ne ehiã be nàhlẽ atike, kple atike si ŋu woɖe mɔ ɖo si nàzã.
  status: draft
s36:
  fr: Un produit contre la pourriture ne tue pas les mirides.
  text: Atike si tsia tre ɖe ƒaƒã ŋu la mewua miride-wo o.
  status: draft
s17:
  fr: Coupez les gourmands, car les mirides aiment ces pousses tendres.
  text: Lã gourmand-awo, elabena miride-wo lɔ̃a alɔ fɛ̃ siawo.
  status: draft
s18:
  fr: Quand vous taillez, gardez le toit de feuilles fermé.
  text: Ne èle atiawo ŋu ɖem la, na aŋgbawo natsyɔ wo ta keŋ.
  status: draft
s19:
  fr: Là où le soleil entre déjà, plantez des bananiers et des arbres d'ombrage.
  text: Do akɔɖutiwo kple ati siwo doa vɔvɔli ɖe afi si ŋdɔ le gegem ɖe eme le xoxo.
  status: draft
s20:
  fr: "De la sciure rougeâtre au pied d'un arbre annonce un autre ennemi : le foreur."
  text: "Ati ƒe wɔ dzĩ si le ati te la fia be futɔ bubu li: eyae nye foreur."
  status: draft
s21:
  fr: Cette chenille creuse le bois, alors agissez vite.
  text: Ŋɔ sia ɖea do ɖe ati me, eya ta wɔ kaba.
  status: draft
s22:
  fr: Cherchez son trou, et enfoncez-y un fil de fer souple.
  text: Di eƒe doa, eye nàtsɔ galɛ si bɔna bɔbɔe ade eme.
  status: draft
s23:
  fr: Si une branche meurt, coupez-la sous la partie creusée et tuez la chenille.
  text: Ne alɔdze aɖe le kukum la, lãe le afi si doa le la te, eye nàwu ŋɔa.
  status: draft
s24:
  fr: Ne mettez jamais d'essence ni de comprimé de poison dans le trou.
  text: Mègatsɔ essence alo aɖi ƒe atikekui ade doa me gbeɖe o.
  status: draft
s25:
  fr: Traiter par habitude est une erreur, car cela tue aussi vos alliés.
  text: Atike hehlẽ le numame nu ko nye vodada, elabena ewua wò kpeɖeŋutɔwo hã.
  status: draft
s26:
  fr: Les fourmis rousses, qui cousent leur nid dans les feuilles, mangent les mirides.
  text: Anyidi dzĩ siwo tsɔa aŋgbawo wɔa woƒe atɔ la ɖua miride-wo.
  status: draft
s27:
  fr: "De tout petits moucherons fécondent les fleurs : sans eux, pas de cabosses."
  text: "Tagbatsutsu suesuewoe nana seƒoƒowo zua tsetse: ne womeli o la, kokotsetse manɔ anyi o."
  status: draft
s28:
  fr: N'utilisez jamais un insecticide du coton sur le cacao.
  text: Mègazã ɖetifu ƒe atike si wua nudzodzoewo ɖe koko ŋu gbeɖe o.
  status: draft
s29:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s30:
  fr: Cherchez les mirides tôt le matin.
  text: Di miride-wo ŋdi kanya.
  status: draft
s31:
  fr: Gardez le toit de feuilles fermé.
  text: Na aŋgbawo natsyɔ atiawo ta keŋ.
  status: draft
s32:
  fr: Demandez l'avis du conseiller avant tout traitement.
  text: Bia aɖaŋuɖola la ƒe susu hafi nàhlẽ atike ɖe sia ɖe.
  status: draft
s33:
  fr: Demain matin, examinez vingt arbres à travers le champ.
  text: Etsɔ ŋdi la, zɔ to agblea me nàlé ŋku ɖe ati blaeve ŋu.
  status: draft
s34:
  fr: Comptez ceux qui ont des mirides, des piqûres fraîches ou des trous.
  text: Xlẽ esiwo ŋu miride-wo, teƒe siwo wote yeyee alo dowo le.
  status: draft
s35:
  fr: Donnez ce nombre à votre conseiller.
  text: Gblɔ xexlẽme sia na wò aɖaŋuɖola.
  status: draft
q1.prompt:
  fr: Vous examinez vos arbres. Quelle cabosse a été piquée par les mirides ?
  text: Èle ŋku lém ɖe wò atiwo ŋu. Kokotsetse kae miride-wo te?
  status: draft
q1.a:
  fr: Cette cabosse.
  text: Kokotsetse sia.
  status: draft
q1.b:
  fr: Cette cabosse.
  text: Kokotsetse sia.
  status: draft
q1.c:
  fr: Cette cabosse.
  text: Kokotsetse sia.
  status: draft
q1.explanation:
  fr: Les mirides laissent beaucoup de petits points noirs, un peu creux.
  text: Miride-wo gblẽa dzesi yibɔ sue geɖe siwo de do vie la ɖi.
  status: draft
q2.prompt:
  fr: Vous voulez chercher les mirides. Quand allez-vous au champ ?
  text: Èdi be yeadi miride-wo. Ɣekaɣi nàyi agble?
  status: draft
q2.a:
  fr: Tôt le matin.
  text: Ŋdi kanya.
  status: draft
q2.b:
  fr: À midi.
  text: Le ŋdɔ ga wuieve.
  status: draft
q2.c:
  fr: Dans l'après-midi.
  text: Le ɣetrɔ me.
  status: draft
q2.explanation:
  fr: Quand le soleil chauffe, les mirides se cachent. On les trouve mieux tôt le matin.
  text: Ne ŋdɔ ʋu la, miride-wo bena. Wokpɔa wo bɔbɔe wu ŋdi kanya.
  status: draft
q3.prompt:
  fr: Où se cachent les mirides ?
  text: Afi ka miride-wo bena ɖo?
  status: draft
q3.a:
  fr: Dans la terre.
  text: Ɖe anyigba me.
  status: draft
q3.b:
  fr: À l'intérieur des fèves.
  text: Ɖe kokokuwo me.
  status: draft
q3.c:
  fr: Sous la queue des cabosses.
  text: Ɖe kokotsetsewo ƒe ka te.
  status: draft
q3.explanation:
  fr: "Ils s'abritent près de ce qu'ils piquent : les cabosses et les pousses tendres."
  text: "Wobena ɖe nu siwo wotena gbɔ: kokotsetsewo kple alɔ fɛ̃wo."
  status: draft
q4.prompt:
  fr: Vous trouvez des mirides vivants et des piqûres fraîches. Que faites-vous ?
  text: Èkpɔ miride gbagbewo kple teƒe siwo wote yeyee. Nu ka nàwɔ?
  status: draft
q4.a:
  fr: Je prends un produit contre la pourriture.
  text: Mazã atike si tsia tre ɖe ƒaƒã ŋu.
  status: draft
q4.b:
  fr: J'attends la fin de la récolte.
  text: Malala nuŋeŋe nawu enu.
  status: draft
q4.c:
  fr: J'appelle le conseiller.
  text: Mayɔ aɖaŋuɖola la.
  status: draft
q4.explanation:
  fr: Le conseiller dit s'il faut traiter, et avec quel produit autorisé.
  text: Aɖaŋuɖola la gblɔnɛ ne ehiã be woahlẽ atike, kple atike si ŋu woɖe mɔ ɖo si woazã.
  status: draft
q5.prompt:
  fr: Un arbre tombé a ouvert un trou dans le feuillage. Que faites-vous ?
  text: Ati aɖe mu, eye wòʋu do ɖe aŋgbawo me. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: J'agrandis le trou.
  text: Makeke doa ɖe edzi.
  status: draft
q5.b:
  fr: J'y plante des bananiers.
  text: Mado akɔɖutiwo ɖe afi ma.
  status: draft
q5.c:
  fr: Je garde les gourmands autour.
  text: Magblẽ gourmand siwo ƒo xlãe la ɖi.
  status: draft
q5.explanation:
  fr: Les mirides attaquent là où le soleil entre. Remettez-y de l'ombre.
  text: Miride-wo gblẽa nu le afi si ŋdɔ gena ɖo. Gbugbɔ vɔvɔli ɖo afi ma.
  status: draft
q6.prompt:
  fr: Vous voyez de la sciure rougeâtre au pied d'un cacaoyer. Qui l'attaque ?
  text: Èkpɔ ati ƒe wɔ dzĩ le kokoti aɖe te. Nu kae le egblẽm?
  status: draft
q6.a:
  fr: Un foreur.
  text: Foreur aɖe.
  status: draft
q6.b:
  fr: Des mirides.
  text: Miride-wo.
  status: draft
q6.c:
  fr: La pourriture brune.
  text: Ƒaƒã kɔdzẽ.
  status: draft
q6.explanation:
  fr: Cette chenille rejette de la sciure en creusant le bois.
  text: Ne ŋɔ sia le do ɖem ɖe ati me la, etutua ati ƒe wɔ doa goe.
  status: draft
q7.prompt:
  fr: Vous trouvez un trou de foreur tout frais. Qu'y mettez-vous ?
  text: Èkpɔ foreur ƒe do yeye aɖe. Nu ka nàde eme?
  status: draft
q7.a:
  fr: De l'essence.
  text: Essence.
  status: draft
q7.b:
  fr: Un fil de fer souple.
  text: Galɛ si bɔna bɔbɔe.
  status: draft
q7.c:
  fr: Un bouchon de terre.
  text: Anyi, atsɔ atu enu.
  status: draft
q7.explanation:
  fr: Le fil atteint la chenille sans poison. L'essence est dangereuse pour vous et pour l'arbre.
  text: Galɛa ɖoa ŋɔa gbɔ, aɖi manɔmee. Essence nye afɔku na wò kple atia.
  status: draft
q8.prompt:
  fr: Des fourmis rousses ont cousu leur nid dans un cacaoyer. Que faites-vous ?
  text: Anyidi dzĩwo wɔ woƒe atɔ ɖe kokoti aɖe dzi. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je les laisse.
  text: Magblẽ wo ɖi.
  status: draft
q8.b:
  fr: Je brûle le nid.
  text: Matɔ dzo atɔa.
  status: draft
q8.c:
  fr: Je coupe la branche.
  text: Malã alɔdzea.
  status: draft
q8.explanation:
  fr: Ces fourmis mangent les mirides.
  text: Anyidi siawo ɖua miride-wo.
  status: draft
q9.prompt:
  fr: Un voisin vous offre son insecticide du coton. Que faites-vous ?
  text: Aƒelika aɖe tsɔ eƒe ɖetifu ƒe atike si wua nudzodzoewo na wò. Nu ka nàwɔ?
  status: draft
q9.a:
  fr: Je traite tout le champ.
  text: Mahlẽe ɖe agble bliboa me.
  status: draft
q9.b:
  fr: Je le refuse pour mon cacao.
  text: Nyemaxɔe na nye koko o.
  status: draft
q9.c:
  fr: Je l'essaie sur quelques arbres.
  text: Matee kpɔ le ati aɖewo ŋu.
  status: draft
q9.explanation:
  fr: Ce produit n'est pas fait pour le cacao, et il tue les insectes utiles.
  text: Womewɔ atike sia na koko o, eye wòwua nudzodzoe siwo ɖea vi.
  status: draft
q10.prompt:
  fr: Que font les tout petits moucherons dans la cacaoyère ?
  text: Nu ka tagbatsutsu suesuewo wɔna le kokogble me?
  status: draft
q10.a:
  fr: Ils piquent les cabosses.
  text: Wotea kokotsetsewo.
  status: draft
q10.b:
  fr: Ils font tomber les fleurs.
  text: Wonana seƒoƒowo gena.
  status: draft
q10.c:
  fr: Ils fécondent les fleurs.
  text: Wonana seƒoƒowo zua tsetse.
  status: draft
q10.explanation:
  fr: Grâce à eux, les fleurs deviennent des cabosses.
  text: Woawo ƒe kpekpeɖeŋue seƒoƒowo tsɔ zua kokotsetse.
  status: draft
alt.damage:
  fr: Une cabosse piquée de petits points noirs sur un tronc, à côté d'un rameau mort qui garde ses feuilles brunes.
  text: Kokotsetse si ŋu dzesi yibɔ suewo le la le atikpo ŋu, le alɔdze sue kuku si ŋu aŋgba kɔdzẽwo tsi la xa.
  status: draft
alt.pocket:
  fr: Un groupe de cacaoyers aux sommets bruns sous une trouée de soleil, entre des cacaoyers verts abrités par de grands arbres.
  text: Kokoti aɖewo siwo ƒe tame le kɔdzẽ le afi si ŋdɔ ge ɖo, le kokoti mumu siwo le ati gãwo te dome.
  status: draft
alt.insect:
  fr: Une loupe montre un miride brun ailé et son petit, rond et sans ailes, sous la queue d'une cabosse, avec un ongle pour l'échelle.
  text: Loupe fia miride kɔdzẽ si to aʋala kple via nogo si meto aʋala o le kokotsetse ƒe ka te, eye fetsu fia woƒe lolome.
  status: draft
alt.walk:
  fr: Une cacaoyère vue de dessus, traversée d'un coin à l'autre par un planteur sur un trajet en pointillés, avec des arbres entourés et le nombre 20.
  text: "Kokogble si wokpɔ tso dzi: agbledela aɖe le zɔzɔm tso dzogoe ɖeka dzi yi evelia dzi, eye wote fli ƒo xlã ati aɖewo, kple xexlẽme 20."
  status: draft
alt.borer:
  fr: Un tronc en coupe montre une chenille dans sa galerie, une main qui glisse un fil de fer dans le trou et de la sciure rougeâtre au pied.
  text: "Atikpo si me woɖe fia: ŋɔ le eƒe do me, asi aɖe le galɛ dem doa me, eye ati ƒe wɔ dzĩ le atia te."
  status: draft
alt.allies:
  fr: Des fourmis rousses attrapent un miride près de leur nid de feuilles cousues, à côté d'un moucheron sur une fleur qui sort du tronc.
  text: Anyidi dzĩwo lé miride le woƒe aŋgba ƒe atɔ gbɔ, eye tagbatsutsu sue le seƒoƒo si do le atikpoa ŋu dzi.
  status: draft
alt.pod-specks:
  fr: Une cabosse verte sur un tronc, avec beaucoup de petits points noirs creux.
  text: Kokotsetse gbemu le atikpo ŋu, kple dzesi yibɔ sue geɖe siwo de do.
  status: draft
alt.pod-patch:
  fr: Une cabosse verte sur un tronc, avec une seule large tache brune poudrée de blanc.
  text: Kokotsetse gbemu le atikpo ŋu, kple teƒe kɔdzẽ gã ɖeka si dzi wɔ ɣi le.
  status: draft
alt.pod-gnawed:
  fr: Une cabosse verte sur un tronc, avec un gros trou qui laisse voir les fèves.
  text: Kokotsetse gbemu le atikpo ŋu, kple do gã si me wokpɔa kuawo le.
  status: draft
alt.close-gap:
  fr: Une planteuse met en terre un bananier et un jeune arbre sous une trouée de soleil, entre deux cacaoyers dont les gourmands coupés sont au sol.
  text: Nyɔnu agbledela aɖe le akɔɖuti kple ativi dom ɖe afi si ŋdɔ ge ɖo, le kokoti eve siwo ƒe gourmand wolã ɖe anyigba dome.
  status: draft
