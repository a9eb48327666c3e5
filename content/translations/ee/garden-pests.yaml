title:
  fr: Protéger les légumes sans s'empoisonner
  text: Kpɔ amagbewo ta, eye nàƒo asa na aɖi
  status: draft
s1:
  fr: Vos plants ont des feuilles trouées, jaunes ou fanées.
  text: Wò atiwo ƒe aŋgbawo ŋɔ, wowɔ aŋgbaɖiɖi alo woyrɔ.
  status: draft
s2:
  fr: Vous pensez au pesticide, le produit de traitement.
  text: Wò susu yi agble atike si wohlẽna la dzi.
  status: draft
s3:
  fr: Mais c'est un poison, pour vous et pour vos clients.
  text: Gake aɖie wònye na wò kple wò asisiwo.
  status: draft
s4:
  fr: Un flacon inutile vous coûte par exemple 5 000 francs.
  text: Le kpɔɖeŋu me, atukpa ɖeka si mehiã o la gblẽa franc 5 000 le asiwò.
  status: draft
s5:
  fr: Certains plants de tomate ont de petites feuilles jaunes et enroulées.
  text: Timati aɖewo ƒe aŋgbawo nɔa sue, wowɔa aŋgbaɖiɖi eye woxatsana.
  status: draft
s6:
  fr: D'autres fanent d'un coup, encore verts, sur une terre humide.
  text: Bubuwo yrɔna zi ɖeka esime wogale gbemu, le anyigba si ƒo tsi dzi.
  status: draft
s7:
  fr: Aucun produit ne guérit ces deux maladies.
  text: Atike aɖeke medaa dɔléle eve siawo o.
  status: draft
s8:
  fr: Arrachez vite ces plants, pour sauver les autres.
  text: Ho ati siawo kaba be nàɖe bubuawo.
  status: draft
s37:
  fr: Là où ils fanent, évitez tomate, piment et gboma pendant au moins trois ans.
  text: Mègado timati, atadi kple gboma ɖe afi si woyrɔ le o, ƒe etɔ̃ teti.
  status: draft
s9:
  fr: "Regardez souvent sous les feuilles : les insectes s'y cachent."
  text: "Kpɔ aŋgbawo te edziedzi: afi mae nudzodzoewo bena ɖo."
  status: draft
s10:
  fr: Laissez vivre les coccinelles et les araignées.
  text: Gblẽ coccinelle kple araignée-wo ɖi woanɔ agbe.
  status: draft
s11:
  fr: Elles mangent ces insectes.
  text: Woɖua nudzodzoe siawo.
  status: draft
s12:
  fr: Enlevez les chenilles, les feuilles attaquées et les fruits percés.
  text: Ɖe ŋɔwo, aŋgba siwo woɖu kple tsetse siwo ŋɔ la ɖa.
  status: draft
s13:
  fr: Enterrez-les loin des planches.
  text: Ɖi wo ɖe tome le adzɔge tso kpoawo gbɔ.
  status: draft
s14:
  fr: Si l'attaque continue, montrez une feuille au conseiller.
  text: Ne nugbegblẽa yi edzi la, tsɔ aŋgba ɖeka fia aɖaŋuɖola la.
  status: draft
s38:
  fr: Contre les taches, attachez les tomates à des piquets, loin du sol.
  text: Be dzesiwo nagado ɖe timatiawo ŋu o la, bla wo ɖe piquet ŋu, woate ɖa le anyigba.
  status: draft
s39:
  fr: Si l'oignon porte des traits argentés, arrosez plus régulièrement.
  text: Ne fli siwo le abe klosalo ene le sabala ŋu la, de tsii edziedzi wu.
  status: draft
s40:
  fr: Si le gombo est tout troué, couvrez les jeunes plants d'un filet.
  text: Ne gombo ŋɔ keŋ la, tsyɔ ɖɔ ativi fɛ̃awo dzi.
  status: draft
s41:
  fr: "Retirez les feuilles de gboma couvertes de fines toiles : l'insecticide aggrave souvent cette attaque."
  text: "Ɖe gboma ƒe aŋgba siwo ŋu ɖɔ lɛewo le la ɖa: zi geɖe la, atike si wua nudzodzoewo nana kuxi sia dzina ɖe edzi."
  status: draft
s15:
  fr: S'il faut traiter, prenez un produit autorisé au Togo pour ce légume.
  text: Ne ehiã be nàhlẽ atike la, zã atike si ŋu woɖe mɔ ɖo le Togo na amagbe sia.
  status: draft
s42:
  fr: Respectez la dose de l'étiquette, sans mélanger les produits.
  text: Zã agbɔsɔsɔ si le nuŋutigbalẽa dzi, eye mègatsaka atikewo o.
  status: draft
s16:
  fr: N'utilisez jamais un produit du coton, ni l'eau de tabac.
  text: Mègazã ɖetifu ƒe atike alo atama tsi gbeɖe o.
  status: draft
s17:
  fr: Portez gants, bottes, habits longs, lunettes et vrai masque, même pour le neem.
  text: Do asiwuiwo, bottes, awu didiwo, gaŋkui kple masque vavã, ne neem wònye gɔ̃ hã.
  status: draft
s18:
  fr: Éloignez les enfants, les femmes enceintes et celles qui allaitent.
  text: Na ɖeviwo, funɔwo kple nyɔnu siwo le no nam vi la nate ɖa.
  status: draft
s19:
  fr: Rincez trois fois le flacon vide, en versant l'eau dans le pulvérisateur.
  text: Kpala atukpa ƒuƒlua me zi etɔ̃, eye nàkɔ tsia ɖe pulvérisateur la me.
  status: draft
s43:
  fr: Percez-le, et ne le réutilisez jamais.
  text: Ŋɔe, eye mègazãe ake gbeɖe o.
  status: draft
s20:
  fr: Si le produit vous touche, déshabillez-vous et lavez-vous au savon.
  text: Ne atikea ka ŋuwò la, ɖe wò awuwo, eye nàle tsi kple adzalẽ.
  status: draft
s21:
  fr: Rincez un œil touché pendant 15 minutes, à l'eau propre.
  text: Klɔ ŋku si me wòge ɖo la kple tsi dzadzɛ aɖabaƒoƒo 15 sɔŋ.
  status: draft
s22:
  fr: Si quelqu'un avale du produit, ne le faites pas vomir.
  text: Ne ame aɖe no atikea la, mègana wòaɖe xe o.
  status: draft
s23:
  fr: Ne donnez ni lait, ni huile, ni alcool.
  text: Mègana notsi, ami alo aha aɖekee o.
  status: draft
s24:
  fr: Dans tous ces cas, allez immédiatement au centre de santé, avec l'étiquette.
  text: Le nɔnɔme siawo katã me la, yi kɔdzi enumake kple nuŋutigbalẽa.
  status: draft
s25:
  fr: L'erreur grave, c'est de traiter la veille du marché.
  text: Vodada gã lae nye be woahlẽ atike le ŋkeke si do ŋgɔ na asigbe dzi.
  status: draft
s26:
  fr: Faites lire l'étiquette, qui donne les jours à attendre avant la récolte.
  text: "Na woaxlẽ nuŋutigbalẽa na wò: efia ŋkeke siwo nàlala hafi axa nu."
  status: draft
s27:
  fr: Si vous devez cueillir plus tôt, n'utilisez pas ce produit.
  text: Ne ele be nàxa nu hafi ŋkekeawo nade la, mègazã atike sia o.
  status: draft
s28:
  fr: Attention au gboma, à l'adémè et au gombo, que l'on cueille souvent.
  text: Kpɔ nyuie le gboma, adémè kple gombo ŋu, elabena wogbea wo edziedzi.
  status: draft
s29:
  fr: Laver les légumes ne remplace pas l'attente.
  text: Amagbeawo kɔklɔ mexɔ ɖe lalala teƒe o.
  status: draft
s30:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s31:
  fr: Enlevez d'abord à la main les parties attaquées.
  text: Tsɔ asi ɖe akpa siwo gblẽ la ɖa gbã.
  status: draft
s32:
  fr: Demandez conseil et protégez-vous avant de traiter.
  text: Bia aɖaŋu, eye nàkpɔ ɖokuiwò ta hafi ahlẽ atike.
  status: draft
s33:
  fr: Respectez les jours d'attente avant de cueillir.
  text: Lala ŋkeke siwo woɖo la nade hafi nàgbe nu.
  status: draft
s34:
  fr: Cette semaine, retournez les feuilles de vingt plants.
  text: Le kɔsiɖa sia me la, trɔ ati blaeve ƒe aŋgbawo kpɔ.
  status: draft
s35:
  fr: Comptez les plants attaqués ou malades.
  text: Xlẽ ati siwo nudzodzoewo ɖu alo esiwo lé dɔ.
  status: draft
s36:
  fr: Comptez aussi les coccinelles et les araignées.
  text: Xlẽ coccinelle kple araignée-wo hã.
  status: draft
q1.prompt:
  fr: Un plant de tomate fane d'un coup, encore vert, sur une terre humide. Que faites-vous ?
  text: Timati aɖe yrɔ zi ɖeka esime wògale gbemu, le anyigba si ƒo tsi dzi. Nu ka nàwɔ?
  status: draft
q1.a:
  fr: Je traite contre les insectes.
  text: Mahlẽ atike si wua nudzodzoewo.
  status: draft
q1.b:
  fr: Je lui donne de l'engrais.
  text: Made aɖu nɛ.
  status: draft
q1.c:
  fr: J'arrache ce plant.
  text: Maho ati sia.
  status: draft
q1.explanation:
  fr: Aucun produit ne guérit cette maladie. Arracher le plant protège les autres.
  text: Atike aɖeke medaa dɔléle sia o. Atia hoho kpɔa bubuawo ta.
  status: draft
q2.prompt:
  fr: Vous trouvez des coccinelles sur votre gombo. Que faites-vous ?
  text: Èkpɔ coccinelle-wo le wò gombo dzi. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je les laisse vivre.
  text: Magblẽ wo ɖi woanɔ agbe.
  status: draft
q2.b:
  fr: Je les écrase.
  text: Manyã wo awu.
  status: draft
q2.c:
  fr: Je traite toute la planche.
  text: Mahlẽ atike ɖe kpo bliboa dzi.
  status: draft
q2.explanation:
  fr: Les coccinelles mangent les insectes qui abîment vos légumes.
  text: Coccinelle-wo ɖua nudzodzoe siwo gblẽa wò amagbewo.
  status: draft
q3.prompt:
  fr: Plusieurs tomates sont percées de petits trous. Qu'en faites-vous ?
  text: Do suewo le timati geɖe ŋu. Nu ka nàtsɔ wo awɔ?
  status: draft
q3.a:
  fr: Je les jette dans l'allée.
  text: Matsɔ wo aƒu gbe ɖe mɔ si le kpoawo dome la me.
  status: draft
q3.b:
  fr: Je les enterre loin des planches.
  text: Maɖi wo ɖe tome le adzɔge tso kpoawo gbɔ.
  status: draft
q3.c:
  fr: Je les laisse sur le plant.
  text: Magblẽ wo ɖe atia dzi.
  status: draft
q3.explanation:
  fr: Un fruit percé peut cacher une chenille. Laissé au jardin, il étend l'attaque.
  text: Ŋɔ ate ŋu abe ɖe tsetse si ŋu do le me. Ne ègblẽe ɖe abɔa me la, nugbegblẽa kakana.
  status: draft
q4.prompt:
  fr: S'il faut traiter le gboma, quel produit choisissez-vous ?
  text: Ne ehiã be nàhlẽ atike ɖe gboma dzi la, atike kae nàtia?
  status: draft
q4.a:
  fr: Un produit vendu pour le coton.
  text: Atike si wodzrana na ɖetifu.
  status: draft
q4.b:
  fr: Le produit qui reste chez le voisin.
  text: Atike si susɔ ɖe aƒelika si.
  status: draft
q4.c:
  fr: Un produit autorisé au Togo pour le gboma.
  text: Atike si ŋu woɖe mɔ ɖo le Togo na gboma.
  status: draft
q4.explanation:
  fr: Un autre produit peut empoisonner ceux qui mangent vos légumes.
  text: Atike bubu ate ŋu azu aɖi na ame siwo ɖua wò amagbewo.
  status: draft
q5.prompt:
  fr: Vous cueillez demain. L'étiquette du produit demande plusieurs jours d'attente. Que faites-vous ?
  text: Àxa nu etsɔ. Atikea ƒe nuŋutigbalẽ bia be woalala ŋkeke geɖe. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je renonce à ce produit.
  text: Nyemazã atike sia o.
  status: draft
q5.b:
  fr: Je traite, puis je lave les légumes.
  text: Mahlẽ atikea, eye maklɔ amagbeawo.
  status: draft
q5.c:
  fr: Je traite très tôt ce matin.
  text: Mahlẽ atikea ŋdi sia kanya.
  status: draft
q5.explanation:
  fr: Le poison resterait dans les légumes. Laver ne remplace pas l'attente.
  text: Aɖia atsi amagbeawo me. Kɔklɔ mexɔ ɖe lalala teƒe o.
  status: draft
q6.prompt:
  fr: Un voisin a avalé du pesticide. Que faites-vous ?
  text: Aƒelika aɖe no agble atike. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je le fais vomir.
  text: Mana wòaɖe xe.
  status: draft
q6.b:
  fr: Je l'emmène vite au centre de santé.
  text: Makplɔe ayi kɔdzi kaba.
  status: draft
q6.c:
  fr: Je lui donne du lait ou de l'huile rouge.
  text: Matsɔ notsi alo ami dzĩ nɛ.
  status: draft
q6.explanation:
  fr: Partez tout de suite, avec l'étiquette. Ne le faites pas vomir. Ne donnez ni lait, ni huile.
  text: Dze mɔ enumake kple nuŋutigbalẽa. Mègana wòaɖe xe o. Mègana notsi alo ami aɖekee o.
  status: draft
q7.prompt:
  fr: Que portez-vous pour traiter, avec vos habits longs ?
  text: Nu ka nàdo akpe ɖe wò awu didiwo ŋu hafi ahlẽ atike?
  status: draft
q7.a:
  fr: Un chapeau et un foulard sur la bouche.
  text: Kuku, kple taku ɖe nu.
  status: draft
q7.b:
  fr: Des bottes seulement.
  text: Bottes ɖeɖe ko.
  status: draft
q7.c:
  fr: Gants, bottes, lunettes et masque.
  text: Asiwuiwo, bottes, gaŋkui kple masque.
  status: draft
q7.explanation:
  fr: Le poison entre par la peau, les yeux, le nez et la bouche.
  text: Aɖi toa ŋutigbalẽ, ŋku, ŋɔti kple nu me gena ɖe lãme.
  status: draft
alt.under-the-leaf:
  fr: Une main retourne une feuille de tomate trouée et découvre des mouches blanches, des pucerons et une chenille, avec une coccinelle et une araignée marquées d'une coche.
  text: Asi aɖe trɔ timati ƒe aŋgba si ŋɔ, eye tagbatsutsu ɣiwo, puceron-wo kple ŋɔ le ete; dzesi nyui le coccinelle kple araignée ŋu.
  status: draft
alt.curl-and-wilt:
  fr: Deux plants de tomate sont côte à côte, l'un aux petites feuilles jaunes enroulées, l'autre fané mais tout vert sur une terre humide.
  text: "Timati eve le wo nɔewo xa: ɖeka ƒe aŋgba suewo wɔ aŋgbaɖiɖi hexatsa; evelia yrɔ gake ele gbemu keŋ, le anyigba si ƒo tsi dzi."
  status: draft
alt.remove-by-hand:
  fr: Une maraîchère met dans un seau des tomates percées et des feuilles tachées, sous un plant attaché à un piquet sur un sol propre.
  text: Nyɔnu agbledela aɖe le timati siwo ŋɔ kple aŋgba siwo ŋu dzesiwo le la dem tɔkpɔ me, le ati si wobla ɖe piquet ŋu te, le anyigba dzadzɛ dzi.
  status: draft
alt.protected-adult:
  fr: Un adulte porte gants, lunettes, masque, manches longues et pantalon sur les bottes, tandis qu'une femme enceinte et un enfant restent loin derrière la clôture.
  text: Ame tsitsi aɖe do asiwuiwo, gaŋkui, masque, awu abɔ didi kple atalegbe ɖe bottes dzi, eye funɔ kple ɖevi aɖe le adzɔge le kpɔa megbe.
  status: draft
alt.first-aid:
  fr: Trois scènes montrent un bras lavé au savon, un œil rincé près du nombre 15, et une étiquette apportée au centre de santé.
  text: "Nɔnɔmetata etɔ̃: wole abɔ klɔm kple adzalẽ, wole ŋku klɔm le xexlẽme 15 xa, eye wotsɔ nuŋutigbalẽ yi kɔdzi."
  status: draft
alt.waiting-days:
  fr: Une file de soleils va d'un pulvérisateur à un panier de gboma coché, avec un panier barré d'une croix sous chaque soleil.
  text: Ɣewo le fli me tso pulvérisateur gbɔ yi gboma kusi si ŋu dzesi nyui le gbɔ, eye kusi si dzi wota atitsoga ɖo le ɣe ɖe sia ɖe te.
  status: draft
alt.other-signs:
  fr: Quatre gros plans montrent une tomate à tache creuse, une feuille d'oignon rayée d'argent, une feuille de gombo criblée de trous et une feuille de gboma piquetée sous une fine toile.
  text: "Nɔnɔmetata ene: timati si ŋu teƒe aɖe de do le, sabala ƒe aŋgba si ŋu fli klosalowo le, gombo ƒe aŋgba si ŋɔ keŋ, kple gboma ƒe aŋgba si ŋu dzesi suewo le le ɖɔ lɛe te."
  status: draft
alt.tempted:
  fr: Devant des plants aux feuilles trouées et jaunies, un maraîcher pense, dans une bulle, à un flacon à tête de mort.
  text: Agbledela aɖe le ati siwo ƒe aŋgbawo ŋɔ hewɔ aŋgbaɖiɖi ŋgɔ, eye wòle atukpa si ŋu ametakoli le la ŋu bum.
  status: draft
