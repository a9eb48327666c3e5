title:
  fr: Se protéger des pesticides
  text: Kpɔ ɖokuiwò ta tso agble atikewo me
  status: draft
s1:
  fr: Un pesticide est un poison contre les insectes, les herbes ou les maladies.
  text: Agble atike enye aɖi si wowɔ ɖe nudzodzoewo, gbewo alo dɔlélewo ŋu.
  status: draft
s2:
  fr: Il entre en vous par la peau, les yeux, le nez et la bouche.
  text: Etoa ŋutigbalẽ, ŋku, ŋɔti kple nu me gena ɖe wò lãme.
  status: draft
s3:
  fr: Ce danger existe dans toutes les rizières.
  text: Afɔku sia le mɔlugblewo katã me.
  status: draft
s4:
  fr: Un empoisonnement peut coûter tous vos sacs, et même la vie.
  text: Ne aɖi ge ɖe lãme na wò la, ate ŋu axɔ wò kotokuwo katã, kple wò agbe gɔ̃ hã.
  status: draft
s5:
  fr: Traitez en dernier recours, après l'avis du conseiller.
  text: Hlẽ atike ne mɔ bubu aɖeke megali o ko, le aɖaŋuɖola la ƒe aɖaŋuɖoɖo megbe.
  status: draft
s6:
  fr: Achetez un produit autorisé pour le riz, scellé, avec une étiquette en français.
  text: Ƒle atike si ŋu woɖe mɔ ɖo na mɔlu, si nu wotu, eye nuŋutigbalẽ si le Fransegbe me le eŋu.
  status: draft
s7:
  fr: "Refusez le glyphosate, le paraquat et l'atrazine : ils sont interdits au Togo."
  text: "Mègaxɔ glyphosate, paraquat alo atrazine o: se meɖe mɔ ɖe wo ŋu le Togo o."
  status: draft
s8:
  fr: Avant d'ouvrir le bidon, mettez des manches longues et un pantalon par-dessus vos bottes.
  text: Hafi nàʋu bidon la, do awu abɔ didi kple atalegbe si tsyɔ wò bottes-awo dzi.
  status: draft
s9:
  fr: Ajoutez des gants pour produits chimiques, des lunettes et le masque indiqué sur l'étiquette.
  text: Do asiwui siwo wowɔ na atikewo, gaŋkui kple masque si woŋlɔ ɖe nuŋutigbalẽa dzi hã.
  status: draft
s34:
  fr: Un foulard ne suffit pas.
  text: Taku dzro ko mesu o.
  status: draft
s10:
  fr: Éloignez du produit et de ces habits les enfants et les femmes enceintes ou allaitantes.
  text: Na ɖeviwo, funɔwo kple nyɔnu siwo le no nam vi nate ɖa tso atikea kple awu siawo gbɔ.
  status: draft
s11:
  fr: "Faites-vous lire l'étiquette : elle fixe la dose et l'attente avant la récolte."
  text: "Na woaxlẽ nuŋutigbalẽa na wò: eyae gblɔa agbɔsɔsɔa kple ɣeyiɣi si nàlala hafi axa nu."
  status: draft
s35:
  fr: Ne dépassez jamais cette dose, et ne mélangez pas les produits.
  text: Mègazã wu agbɔsɔsɔ sia gbeɖe o, eye mègatsaka atikewo o.
  status: draft
s12:
  fr: Traitez par temps frais, sec et sans vent, loin des points d'eau et des maisons.
  text: Hlẽ atike ne yame fa, tsi mele dzadzam o, eye ya mele ƒoƒom o, le adzɔge tso tsi kple aƒewo gbɔ.
  status: draft
s13:
  fr: Travaillez sans manger, boire ni fumer, et ne débouchez jamais l'appareil avec la bouche.
  text: Ne èle dɔa wɔm la, mègaɖu nu, ano nu alo ano atama o, eye mègatsɔ wò nu aʋu mɔ̃a me ne exe gbeɖe o.
  status: draft
s14:
  fr: Après le traitement, interdisez le champ le temps indiqué, ou 48 heures si rien n'est écrit.
  text: Ne èhlẽ atike vɔ la, mègana ame aɖeke nage ɖe agblea me le ɣeyiɣi si woŋlɔ me o, alo gaƒoƒo 48 ne womeŋlɔ naneke o.
  status: draft
s15:
  fr: Rincez le bidon vide 3 fois, en versant l'eau dans le pulvérisateur.
  text: Kpala bidon ƒuƒlua me zi 3, eye nàkɔ tsia ɖe pulvérisateur la me.
  status: draft
s16:
  fr: Percez-le et rapportez-le au vendeur, sans jamais le réutiliser ni le brûler.
  text: Ŋɔe, eye nàtrɔe ayi na nudzrala la; mègazãe ake gbeɖe o, eye mègatɔ dzoe gbeɖe o.
  status: draft
s17:
  fr: Lavez-vous au savon, et lavez vos habits à part, loin du canal.
  text: Le tsi kple adzalẽ, eye nànya wò awuwo ɖe vovo, le adzɔge tso tsimɔa gbɔ.
  status: draft
s18:
  fr: Si le produit touche la peau, enlevez les habits et lavez à l'eau et au savon.
  text: Ne atikea ka ŋutigbalẽ la, ɖe awuawo, eye nàklɔe kple tsi kple adzalẽ.
  status: draft
s19:
  fr: S'il touche les yeux, rincez-les 15 minutes à l'eau propre, puis allez au centre de santé.
  text: Ne ege ɖe ŋku me la, klɔ ŋkuawo kple tsi dzadzɛ aɖabaƒoƒo 15, eye nàyi kɔdzi.
  status: draft
s20:
  fr: Si vous l'avez respiré, allez à l'air pur.
  text: Ne atikea ge ɖe wò ŋɔti me esi nèle gbɔgbɔm la, yi afi si ya nyui le.
  status: draft
s21:
  fr: Maux de tête, vertiges, sueurs, bave, vomissements ou souffle court signalent un empoisonnement.
  text: Taɖuame, motɔtrɔ, fifia, ta si le tsyɔtsyɔm le nu me, xeɖeɖe alo gbɔgbɔ sesẽe nye dzesi be aɖi ge ɖe lãme.
  status: draft
s36:
  fr: Allez aussitôt au centre de santé, avec l'étiquette.
  text: Yi kɔdzi enumake, kple nuŋutigbalẽa.
  status: draft
s22:
  fr: Sans transport, appelez les pompiers au 118.
  text: Ne ʋu aɖeke meli o la, ƒo ka na pompiers le 118 dzi.
  status: draft
s23:
  fr: Si quelqu'un avale du produit, ne le faites pas vomir.
  text: Ne ame aɖe no atikea la, mègana wòaɖe xe o.
  status: draft
s24:
  fr: Ne donnez ni lait, ni huile rouge, ni alcool.
  text: Mègana notsi, ami dzĩ alo aha aɖekee o.
  status: draft
s25:
  fr: S'il est sans connaissance, couchez-le sur le côté, sans rien lui donner.
  text: Ne eyi ɖi me la, tsɔe mlɔ axadzi, eye mègana nanekee o.
  status: draft
s26:
  fr: Emmenez-le aussitôt au centre de santé, même s'il semble aller bien.
  text: Kplɔe yi kɔdzi enumake, ne edze abe eƒe lãme sẽ ene gɔ̃ hã.
  status: draft
s27:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s28:
  fr: Traitez en dernier recours, jamais avec un produit du coton.
  text: Hlẽ atike ne mɔ bubu aɖeke megali o ko, eye mègahlẽ ɖetifu ƒe atike gbeɖe o.
  status: draft
s29:
  fr: Couvrez tout votre corps.
  text: Tsyɔ nu wò ŋutilã katã dzi.
  status: draft
s30:
  fr: Au moindre malaise, allez au centre de santé.
  text: Ne wò lãme gblẽ vie gɔ̃ hã la, yi kɔdzi.
  status: draft
s31:
  fr: Aujourd'hui, avec des gants, rassemblez vos produits sans les ouvrir.
  text: Egbe la, do asiwuiwo, eye nàƒo wò atikewo nu ƒu; mègaʋu wo nu o.
  status: draft
s32:
  fr: Enfermez-les à clé, loin des enfants, des lits et de la nourriture.
  text: Tu wo ɖe nu me kple safui, le adzɔge tso ɖeviwo, abawo kple nuɖuɖu gbɔ.
  status: draft
s33:
  fr: Demandez au conseiller où rendre les produits interdits.
  text: Bia aɖaŋuɖola la be afi kae yeatrɔ atike siwo ŋu se meɖe mɔ ɖo o la ayi hã.
  status: draft
q1.prompt:
  fr: Trois personnes vont préparer un produit. Laquelle est bien protégée ?
  text: Ame etɔ̃ le atike tsaka ge. Kae kpɔ eɖokui ta nyuie?
  status: draft
q1.a:
  fr: Cette personne.
  text: Ame sia.
  status: draft
q1.b:
  fr: Cette personne.
  text: Ame sia.
  status: draft
q1.c:
  fr: Cette personne.
  text: Ame sia.
  status: draft
q1.explanation:
  fr: Il faut couvrir la peau, les yeux, le nez et la bouche.
  text: Ele be woatsyɔ nu ŋutigbalẽ, ŋku, ŋɔti kple nu dzi.
  status: draft
q2.prompt:
  fr: On vous propose un produit dans une bouteille de boisson. Que faites-vous ?
  text: Wodi be yewoadzra atike si le nunono ƒe atukpa me na wò. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: Je le refuse.
  text: Nyemaxɔe o.
  status: draft
q2.b:
  fr: Je le sens pour le reconnaître.
  text: Maʋẽe kpɔ be manya nu si wònye.
  status: draft
q2.c:
  fr: Je l'essaie sur un petit coin.
  text: Matee kpɔ le teƒe sue aɖe.
  status: draft
q2.explanation:
  fr: Sans étiquette, la dose est inconnue. Et un enfant pourrait le boire.
  text: Ne nuŋutigbalẽ meli o la, womenyaa agbɔsɔsɔa o. Eye ɖevi ate ŋu anoe.
  status: draft
q3.prompt:
  fr: Un enfant a avalé du produit. Que faites-vous ?
  text: Ɖevi aɖe no atikea. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je le fais vomir.
  text: Mana wòaɖe xe.
  status: draft
q3.b:
  fr: Je lui donne du lait.
  text: Mana notsii.
  status: draft
q3.c:
  fr: Je l'emmène aussitôt au centre de santé.
  text: Makplɔe ayi kɔdzi enumake.
  status: draft
q3.explanation:
  fr: Vomir peut abîmer ses poumons, et le lait ne soigne pas. Partez avec l'étiquette.
  text: Xeɖeɖe ate ŋu agblẽ eƒe dzitodzito, eye notsi medaa gbe le eŋu o. Tsɔ nuŋutigbalẽa ɖe asi yi.
  status: draft
q4.prompt:
  fr: Du produit gicle dans votre œil. Que faites-vous d'abord ?
  text: Atike hlẽ ɖe wò ŋku me. Nu ka nàwɔ gbã?
  status: draft
q4.a:
  fr: Je frotte avec mon pagne.
  text: Matsɔ nye avɔ atutui.
  status: draft
q4.b:
  fr: Je termine le travail avant de me laver.
  text: Mawu dɔa nu hafi ale tsi.
  status: draft
q4.c:
  fr: Je rince 15 minutes à l'eau propre.
  text: Maklɔe kple tsi dzadzɛ aɖabaƒoƒo 15.
  status: draft
q4.explanation:
  fr: L'eau enlève le poison. Allez ensuite au centre de santé, avec l'étiquette.
  text: Tsi ɖea aɖia ɖa. Emegbe yi kɔdzi, kple nuŋutigbalẽa.
  status: draft
q5.prompt:
  fr: Votre bidon est vide et rincé 3 fois. Qu'en faites-vous ?
  text: Wò bidon le ƒuƒlu, eye nèkpala eme zi 3. Nu ka nàtsɔe awɔ?
  status: draft
q5.a:
  fr: Je le perce et je le rapporte.
  text: Maŋɔe, eye matrɔe ayi.
  status: draft
q5.b:
  fr: Je le brûle.
  text: Matɔ dzoe.
  status: draft
q5.c:
  fr: Je le garde pour transporter de l'eau.
  text: Madzrae ɖo atsɔ aku tsi.
  status: draft
q5.explanation:
  fr: Même rincé, un bidon reste dangereux. Percé, il ne servira plus.
  text: Ne wokpala bidon me gɔ̃ hã la, afɔku gale eŋu. Ne woŋɔe la, womagazãe o.
  status: draft
q6.prompt:
  fr: Pendant le traitement, vous avez des vertiges et des sueurs. Que faites-vous ?
  text: Esi nèle atike hlẽm la, mo le tɔtrɔm na wò, eye nèle fifia tem. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: J'arrête et je vais au centre de santé.
  text: Madzudzɔ, eye mayi kɔdzi.
  status: draft
q6.b:
  fr: Je finis le casier.
  text: Mawu casier la nu.
  status: draft
q6.c:
  fr: Je bois de l'huile rouge.
  text: Mano ami dzĩ.
  status: draft
q6.explanation:
  fr: Ce sont des signes d'empoisonnement. Faites-vous emmener sans attendre.
  text: Esiawo nye dzesi be aɖi ge ɖe lãme. Na woakplɔ wò ayi enumake.
  status: draft
q7.prompt:
  fr: Qu'est-ce qui fixe la dose et l'attente avant la récolte ?
  text: Nu kae gblɔa agbɔsɔsɔa kple ɣeyiɣi si woalala hafi axa nu?
  status: draft
q7.a:
  fr: L'habitude du village.
  text: Nu si wowɔna ɖaa le kɔƒea me.
  status: draft
q7.b:
  fr: L'étiquette.
  text: Nuŋutigbalẽa.
  status: draft
q7.c:
  fr: Le nombre d'insectes.
  text: Nudzodzoeawo ƒe xexlẽme.
  status: draft
q7.explanation:
  fr: Chaque produit a sa dose et son délai. Faites-vous lire l'étiquette.
  text: Atike ɖe sia ɖe kple eƒe agbɔsɔsɔ kple eƒe lalaɣi. Na woaxlẽ nuŋutigbalẽa na wò.
  status: draft
q8.prompt:
  fr: Vous deviez traiter, mais le vent souffle fort. Que faites-vous ?
  text: Èɖoe be yeahlẽ atike, gake ya le ƒoƒom sesĩe. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je traite en marchant plus vite.
  text: Mahlẽe anɔ zɔzɔm kabakaba wu.
  status: draft
q8.b:
  fr: Je traite avec un foulard sur le nez.
  text: Mabla taku ɖe ŋɔti ahlẽe.
  status: draft
q8.c:
  fr: J'attends le calme.
  text: Malala be ya la natɔ.
  status: draft
q8.explanation:
  fr: Le vent pousse le poison sur vous, sur l'eau et vers les maisons.
  text: Ya ƒoa aɖia ɖe dziwò, ɖe tsi dzi kple ɖe aƒewo gbɔ.
  status: draft
q9.prompt:
  fr: Qui peut laver les habits du traitement ?
  text: Ame kae ate ŋu anya awu siwo wodo hlẽ atikee?
  status: draft
q9.a:
  fr: L'adulte qui a fait le traitement.
  text: Ame tsitsi si hlẽ atikea.
  status: draft
q9.b:
  fr: Un grand enfant.
  text: Ɖevi si tsi vie.
  status: draft
q9.c:
  fr: Une femme qui allaite.
  text: Nyɔnu si le no nam vi.
  status: draft
q9.explanation:
  fr: Ces habits portent du poison, très dangereux pour les enfants et les bébés.
  text: Aɖi le awu siawo ŋu, eye afɔku gã le eŋu na ɖeviwo kple vidzĩwo.
  status: draft
q10.prompt:
  fr: Il vous reste un bidon entamé. Où le rangez-vous ?
  text: Bidon si nu nèʋu xoxo la susɔ ɖe asiwò. Afi ka nàdzrae ɖo ɖo?
  status: draft
q10.a:
  fr: Sous mon lit.
  text: Ɖe nye aba te.
  status: draft
q10.b:
  fr: Dans un abri fermé à clé.
  text: Ɖe xɔ si wotu kple safui me.
  status: draft
q10.c:
  fr: Dans le grenier, près des sacs de riz.
  text: Ɖe ava me, le mɔlu kotokuawo gbɔ.
  status: draft
q10.explanation:
  fr: Sous clé, le poison n'atteint ni les enfants ni la nourriture.
  text: Ne wotui kple safui la, aɖia meɖoa ɖeviwo alo nuɖuɖu gbɔ o.
  status: draft
alt.unprotected:
  fr: Un homme pulvérise pieds nus et bras nus, le nuage touchant sa peau et son visage, avec une croix.
  text: Ŋutsu le atike hlẽm afɔ ƒuƒlu kple abɔ ƒuƒlu, eye atikea le eƒe ŋutigbalẽ kple mo kam, kple atitsoga.
  status: draft
alt.sealed-can:
  fr: Un bidon scellé à étiquette sans marque, avec une coche, à côté d'une bouteille de boisson remplie de produit, avec une croix.
  text: Bidon si nu wotu, kple nuŋutigbalẽ si dzi adzɔha ƒe ŋkɔ mele o, kple dzesi nyui, le nunono ƒe atukpa si me atike yɔ xa, kple atitsoga.
  status: draft
alt.protection:
  fr: Un adulte porte des manches longues, un pantalon par-dessus ses bottes, des gants, des lunettes et un masque, chacun marqué d'une coche.
  text: Ame tsitsi do awu abɔ didi, atalegbe si tsyɔ eƒe bottes dzi, asiwuiwo, gaŋkui kple masque, ɖe sia ɖe kple dzesi nyui.
  status: draft
alt.keep-out:
  fr: Une rizière fermée par une corde, avec une famille et ses moutons qui attendent loin derrière.
  text: Mɔlugble si nu wotsɔ ka xe, eye ƒome aɖe kple woƒe alẽwo le lalam le adzɔge le megbe.
  status: draft
alt.rinse:
  fr: Des mains gantées rincent un bidon dans un pulvérisateur, avec le nombre 3, puis percent le bidon.
  text: Asi siwo do asiwui le bidon me kpalam ɖe pulvérisateur me, kple xexlẽme 3; emegbe wole bidon la ŋɔm.
  status: draft
alt.first-aid:
  fr: Trois gestes à la suite, laver un bras au savon, rincer un œil près du nombre 15, puis rejoindre un centre de santé avec l'étiquette.
  text: "Nu etɔ̃ siwo kplɔ wo nɔewo ɖo: abɔ kɔklɔ kple adzalẽ, ŋku kɔklɔ le xexlẽme 15 gbɔ, emegbe kɔdzi yiyi kple nuŋutigbalẽa."
  status: draft
alt.side-position:
  fr: Un adulte couche sur le côté une personne sans connaissance, près d'un verre de lait et d'une bouteille d'huile rouge barrés d'une croix.
  text: Ame tsitsi le ame si yi ɖi me tsɔm le axadzi mlɔm, le notsi kplu kple ami dzĩ atukpa siwo dzi wota atitsoga ɖo gbɔ.
  status: draft
alt.person-scarf:
  fr: Un adulte en manches courtes et sandales, un foulard sur la bouche.
  text: Ame tsitsi si do awu abɔ kpui kple afɔkpa dzro, eye wòbla taku ɖe nu.
  status: draft
alt.person-covered:
  fr: Un adulte en manches longues, avec pantalon, bottes, gants, lunettes et masque.
  text: Ame tsitsi si do awu abɔ didi, atalegbe, bottes, asiwuiwo, gaŋkui kple masque.
  status: draft
alt.person-boots:
  fr: Un adulte en manches longues et bottes, les mains et le visage nus.
  text: Ame tsitsi si do awu abɔ didi kple bottes, eye naneke metsyɔ eƒe asiwo kple mo o.
  status: draft
alt.locked-box:
  fr: Un adulte ganté ferme au cadenas une caisse de bidons, dans un abri éloigné de la maison et des enfants.
  text: Ame tsitsi si do asiwui le bidon-wo ƒe aɖaka tum kple cadenas, le xɔ si le adzɔge tso aƒea kple ɖeviwo gbɔ me.
  status: draft
