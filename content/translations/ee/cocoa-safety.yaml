title:
  fr: Se protéger et protéger les enfants
  text: Kpɔ ɖokuiwò kple ɖeviwo ta
  status: draft
s1:
  fr: Un produit de traitement est un poison.
  text: Atike si wohlẽna ɖe agble me la nye aɖi.
  status: draft
s2:
  fr: Il entre par la peau, les yeux, le nez et la bouche.
  text: Etoa ŋutigbalẽ, ŋku, ŋɔti kple nu me gena ɖe lãme.
  status: draft
s3:
  fr: Une femme enceinte ou qui allaite ne touche ni produit ni tenue de traitement.
  text: Mele be funɔ alo nyɔnu si le no nam vi naka asi atike alo awu si wodona hlẽa atike ŋu o.
  status: draft
s4:
  fr: Un accident peut coûter plusieurs sacs, ou la vie.
  text: Afɔku ɖeka ate ŋu axɔ kotoku geɖe, alo agbe.
  status: draft
s5:
  fr: Mal de tête, vertiges, sueurs, vomissements, tremblements ou souffle court sont des signes d'empoisonnement.
  text: Taɖuame, motɔtrɔ, fifia, xeɖeɖe, dzodzo nyanyanya alo gbɔgbɔ sesẽe nye dzesi be aɖi ge ɖe lãme.
  status: draft
s6:
  fr: Arrêtez, et faites-vous conduire aussitôt au centre de santé, avec l'étiquette.
  text: Dzudzɔ, eye nàna woakplɔ wò ayi kɔdzi enumake, kple nuŋutigbalẽa.
  status: draft
s7:
  fr: Chez un vendeur agréé, achetez un produit fermé, étiqueté, autorisé au Togo pour le cacao.
  text: Le nudzrala si si mɔɖeɖe le gbɔ la, ƒle atike si nu wotu, si ŋu nuŋutigbalẽ le, eye woɖe mɔ ɖe eŋu le Togo na koko.
  status: draft
s8:
  fr: Faites-vous lire la dose, et respectez-la.
  text: Na woaxlẽ agbɔsɔsɔa na wò, eye nàwɔ ɖe edzi.
  status: draft
s9:
  fr: Ne mélangez jamais deux produits, et ne remuez jamais à la main.
  text: Mègatsaka atike eve gbeɖe o, eye mègatsɔ asi ablui gbeɖe o.
  status: draft
s10:
  fr: L'étiquette dit quand revenir au champ.
  text: Nuŋutigbalẽa gblɔ ɣeyiɣi si nàtrɔ ayi agblea me.
  status: draft
s11:
  fr: Si elle ne dit rien, personne n'entre pendant au moins deux jours.
  text: Ne megblɔ naneke o la, ame aɖeke megage ɖe eme o, ŋkeke eve teti.
  status: draft
s37:
  fr: Avant de récolter, respectez l'autre délai de l'étiquette, souvent bien plus long.
  text: Hafi nàgbe koko la, lala ɣeyiɣi evelia si le nuŋutigbalẽa dzi la nade; edidina wu sãa zi geɖe.
  status: draft
s12:
  fr: Seul un adulte formé traite, avec chapeau, lunettes, masque et gants pour produits chimiques.
  text: Ame tsitsi si xɔ hehe koe ahlẽ atike, kple kuku, gaŋkui, masque kple asiwui siwo wowɔ na atikewo.
  status: draft
s13:
  fr: Portez des manches longues, et le pantalon par-dessus les bottes.
  text: Do awu abɔ didi, eye nàna atalegbea natsyɔ bottes-awo dzi.
  status: draft
s38:
  fr: Cherchez d'abord les fuites du pulvérisateur, avec de l'eau.
  text: Tsɔ tsi do pulvérisateur la kpɔ gbã be ele ɖuɖum hã.
  status: draft
s14:
  fr: Évitez le vent, la chaleur et la pluie.
  text: Mègahlẽ atike le yaƒoƒo, dzoxɔxɔ alo tsidzadza me o.
  status: draft
s15:
  fr: Restez à au moins 10 m, dix grands pas, de l'eau et des maisons.
  text: Te ɖa mita 10 teti, afɔɖeɖe gã ewo, tso tsi kple aƒewo gbɔ.
  status: draft
s16:
  fr: Traitez sans manger, boire ni fumer.
  text: Ne èle atike hlẽm la, mègaɖu nu, ano nu alo ano atama o.
  status: draft
s39:
  fr: Ne soufflez jamais dans la buse, le bec du pulvérisateur.
  text: Mègatsɔ nu agbɔ ya ɖe buse, si nye pulvérisateur la ƒe nu me gbeɖe o.
  status: draft
s17:
  fr: Rincez trois fois le bidon vide, en versant l'eau dans le pulvérisateur.
  text: Kpala bidon ƒuƒlua me zi etɔ̃, eye nàkɔ tsia ɖe pulvérisateur la me.
  status: draft
s18:
  fr: "Percez-le : ne le réutilisez jamais, ne le brûlez jamais."
  text: "Ŋɔe: mègazãe ake gbeɖe o, mègatɔ dzoe gbeɖe o."
  status: draft
s19:
  fr: Gardez bidons et produits sous clé, loin des chambres, des repas et du cacao.
  text: Tu bidon-wo kple atikewo ɖe nu me kple safui, le adzɔge tso xɔdɔmewo, nuɖuɖu kple koko gbɔ.
  status: draft
s20:
  fr: Lavez-vous au savon, et lavez la tenue à part.
  text: Le tsi kple adzalẽ, eye nànya awuawo ɖe vovo.
  status: draft
s21:
  fr: Si le produit touche la peau, déshabillez-vous et lavez au savon.
  text: Ne atikea ka wò ŋutigbalẽ la, ɖe wò awuwo, eye nàklɔe kple adzalẽ.
  status: draft
s22:
  fr: Rincez un œil touché à l'eau propre, pendant quinze minutes.
  text: Klɔ ŋku si me wòge ɖo la kple tsi dzadzɛ aɖabaƒoƒo wuiatɔ̃ sɔŋ.
  status: draft
s23:
  fr: Si quelqu'un avale du produit, ne le faites pas vomir.
  text: Ne ame aɖe no atikea la, mègana wòaɖe xe o.
  status: draft
s40:
  fr: Ne donnez ni lait, ni huile, ni alcool.
  text: Mègana notsi, ami alo aha aɖekee o.
  status: draft
s24:
  fr: Couchez sur le côté une personne évanouie.
  text: Tsɔ ame si yi ɖi me la mlɔ axadzi.
  status: draft
s25:
  fr: Allez toujours vite au centre de santé.
  text: Yi kɔdzi kaba ɣesiaɣi.
  status: draft
s26:
  fr: L'erreur grave, c'est de faire aider un enfant, même pour porter l'eau du traitement.
  text: Vodada gã lae nye be woana ɖevi nakpe asi ɖe eŋu, ne atikea ƒe tsi tsɔtsɔ ko wònye gɔ̃ hã.
  status: draft
s27:
  fr: Avant 18 ans, on reste loin des traitements et des outils tranchants.
  text: Ele be ame si mexɔ ƒe 18 haɖe o la nanɔ adzɔge tso atike hehlẽ kple dɔwɔnu ɖaɖɛwo gbɔ.
  status: draft
s28:
  fr: Un enfant ne grimpe pas, ne brûle rien et ne porte pas de charge lourde.
  text: Mele be ɖevi nalia ati, atɔ dzo naneke alo atsɔ agba kpekpe o.
  status: draft
s29:
  fr: "Avant 15 ans, la loi interdit de l'employer : sa place est à l'école."
  text: "Se meɖe mɔ be woaxɔ ɖevi si mexɔ ƒe 15 haɖe o la ɖe dɔ me o: sukue nye eƒe teƒe."
  status: draft
s30:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s31:
  fr: Couvrez-vous entièrement pour traiter.
  text: Tsyɔ nu wò ŋutilã katã dzi hafi nàhlẽ atike.
  status: draft
s32:
  fr: Au moindre malaise, allez au centre de santé.
  text: Ne wò lãme gblẽ vie gɔ̃ hã la, yi kɔdzi.
  status: draft
s33:
  fr: Éloignez les enfants des travaux dangereux.
  text: Na ɖeviwo nate ɖa tso dɔ siwo me afɔku le gbɔ.
  status: draft
s34:
  fr: Aujourd'hui, éloignez les enfants et mettez des gants.
  text: Egbe la, na ɖeviwo nate ɖa, eye nàdo asiwuiwo.
  status: draft
s35:
  fr: Enfermez vos produits à clé.
  text: Tu wò atikewo ɖe nu me kple safui.
  status: draft
s36:
  fr: Décidez en famille des travaux réservés aux adultes.
  text: Wò kple wò ƒomea mitso nya me le dɔ siwo ame tsitsiwo ko awɔ ŋu.
  status: draft
q1.prompt:
  fr: Vous allez traiter. Quelle tenue mettez-vous ?
  text: Èle atike hlẽ ge. Awu kae nàdo?
  status: draft
q1.a:
  fr: Cette tenue.
  text: Awu sia.
  status: draft
q1.b:
  fr: Cette tenue.
  text: Awu sia.
  status: draft
q1.c:
  fr: Cette tenue.
  text: Awu sia.
  status: draft
q1.explanation:
  fr: Couvrez la peau, les yeux, le nez et la bouche. Un foulard ne suffit pas.
  text: Tsyɔ nu ŋutigbalẽ, ŋku, ŋɔti kple nu dzi. Taku mesu o.
  status: draft
q2.prompt:
  fr: Le conseiller recommande un traitement. Quel produit achetez-vous ?
  text: Aɖaŋuɖola la be nàhlẽ atike. Atike kae nàƒle?
  status: draft
q2.a:
  fr: Une bouteille remplie au marché.
  text: Atukpa si me wokɔe ɖo le asime.
  status: draft
q2.b:
  fr: Un reste de produit du coton.
  text: Ɖetifu ƒe atike si susɔ.
  status: draft
q2.c:
  fr: Un bidon fermé, autorisé pour le cacao.
  text: Bidon si nu wotu, si ŋu woɖe mɔ ɖo na koko.
  status: draft
q2.explanation:
  fr: Son étiquette donne la dose et les délais à respecter.
  text: Eƒe nuŋutigbalẽ fia agbɔsɔsɔ kple ɣeyiɣi siwo nàlala.
  status: draft
q3.prompt:
  fr: En traitant, vous avez des vertiges. Que faites-vous ?
  text: Esi nèle atike hlẽm la, mo le tɔtrɔm na wò. Nu ka nàwɔ?
  status: draft
q3.a:
  fr: Je me fais conduire au centre de santé.
  text: Mana woakplɔm ayi kɔdzi.
  status: draft
q3.b:
  fr: Je finis vite le travail.
  text: Mawu dɔa nu kaba.
  status: draft
q3.c:
  fr: Je me repose un peu, puis je recommence.
  text: Magbɔ ɖe eme vie, eye magbugbɔ adze egɔme.
  status: draft
q3.explanation:
  fr: Les vertiges peuvent annoncer un empoisonnement. Partez aussitôt, avec l'étiquette.
  text: Motɔtrɔ ate ŋu afia be aɖi ge ɖe lãme. Dze mɔ enumake kple nuŋutigbalẽa.
  status: draft
q4.prompt:
  fr: Du produit gicle dans votre œil. Que faites-vous d'abord ?
  text: Atike hlẽ ɖe wò ŋku me. Nu ka nàwɔ gbã?
  status: draft
q4.a:
  fr: Je frotte avec ma chemise.
  text: Matsɔ nye awu atutui.
  status: draft
q4.b:
  fr: J'attends que ça passe.
  text: Malala be enu nayi.
  status: draft
q4.c:
  fr: Je rince quinze minutes.
  text: Maklɔe aɖabaƒoƒo wuiatɔ̃.
  status: draft
q4.explanation:
  fr: L'eau propre chasse le poison de l'œil. Allez ensuite au centre de santé.
  text: Tsi dzadzɛ ɖea aɖia le ŋkua me. Emegbe yi kɔdzi.
  status: draft
q5.prompt:
  fr: Quelqu'un a avalé du produit. Que faites-vous ?
  text: Ame aɖe no atikea. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je l'emmène au centre de santé.
  text: Makplɔe ayi kɔdzi.
  status: draft
q5.b:
  fr: Je le fais vomir.
  text: Mana wòaɖe xe.
  status: draft
q5.c:
  fr: Je lui fais boire de l'huile rouge.
  text: Mana wòano ami dzĩ.
  status: draft
q5.explanation:
  fr: Partez vite. Faire vomir ou donner de l'huile peut aggraver son état.
  text: Dze mɔ kaba. Ne èna wòɖe xe alo nètsɔ ami nɛ la, ate ŋu ana eƒe nɔnɔme nagblẽ ɖe edzi.
  status: draft
q6.prompt:
  fr: Votre bidon vide est rincé trois fois. Qu'en faites-vous ?
  text: Èkpala wò bidon ƒuƒlua me zi etɔ̃. Nu ka nàtsɔe awɔ?
  status: draft
q6.a:
  fr: J'y garde de l'eau.
  text: Maku tsi ɖe eme.
  status: draft
q6.b:
  fr: Je le brûle au champ.
  text: Matɔ dzoe le agblea me.
  status: draft
q6.c:
  fr: Je le perce et je l'enferme.
  text: Maŋɔe, eye matui ɖe nu me.
  status: draft
q6.explanation:
  fr: Même rincé, il garde du poison. Percé, il ne servira à personne.
  text: Ne wokpala eme gɔ̃ hã la, aɖi ganɔa eme. Ne woŋɔe la, ame aɖeke mazãe o.
  status: draft
q7.prompt:
  fr: Votre fils de quatorze ans veut aider au traitement. Que lui dites-vous ?
  text: Viwò ŋutsu si xɔ ƒe wuiene di be yeakpe ɖe ŋuwò nàhlẽ atike. Nya ka nàgblɔ nɛ?
  status: draft
q7.a:
  fr: Reste loin du champ.
  text: Nɔ adzɔge tso agblea gbɔ.
  status: draft
q7.b:
  fr: Porte seulement l'eau.
  text: Tsɔ tsia ko.
  status: draft
q7.c:
  fr: Marche bien derrière moi.
  text: Nɔ megbenye nyuie.
  status: draft
q7.explanation:
  fr: Le poison atteint aussi celui qui porte l'eau. Avant 18 ans, on reste loin des traitements.
  text: Aɖia ɖoa ame si tsɔa tsia hã gbɔ. Ele be ame si mexɔ ƒe 18 haɖe o la nanɔ adzɔge tso atike hehlẽ gbɔ.
  status: draft
q8.prompt:
  fr: Vous êtes prêt à traiter, mais le vent se lève. Que faites-vous ?
  text: Èle klalo be yeahlẽ atike, gake ya de asi ƒoƒo me. Nu ka nàwɔ?
  status: draft
q8.a:
  fr: Je traite plus vite.
  text: Mahlẽe kaba wu.
  status: draft
q8.b:
  fr: Je reporte.
  text: Mahee ɖe megbe.
  status: draft
q8.c:
  fr: Je traite seulement le bas.
  text: Mahlẽe ɖe atiawo te ko.
  status: draft
q8.explanation:
  fr: Le vent pousse le poison sur vous, sur l'eau et sur les maisons.
  text: Ya kplɔa aɖia vaa dziwò, yia tsi dzi kple aƒewo dzi.
  status: draft
q9.prompt:
  fr: Votre champ vient d'être traité. Quand pouvez-vous récolter ?
  text: Wohlẽ atike ɖe wò agble me fifi laa. Ɣekaɣi nàte ŋu agbe koko?
  status: draft
q9.a:
  fr: Dès que l'odeur du produit est partie.
  text: Ne atikea ƒe ʋeʋẽ nu yi ko.
  status: draft
q9.b:
  fr: Après le délai de l'étiquette.
  text: Ne ɣeyiɣi si le nuŋutigbalẽa dzi de.
  status: draft
q9.c:
  fr: Après une bonne pluie.
  text: Ne tsi dza nyuie vɔ.
  status: draft
q9.explanation:
  fr: Le poison reste même sans odeur. Faites-vous lire le délai avant récolte.
  text: Aɖia ganɔa anyi ne megale ʋeʋẽm o gɔ̃ hã. Na woaxlẽ ɣeyiɣi si nàlala hafi agbe koko la na wò.
  status: draft
q10.prompt:
  fr: Il vous reste un bidon entamé. Où le rangez-vous ?
  text: Bidon si nu nèʋu xoxo la susɔ ɖe asiwò. Afi ka nàdae ɖo?
  status: draft
q10.a:
  fr: Sous mon lit, bien caché.
  text: Maɣlae ɖe nye aba te.
  status: draft
q10.b:
  fr: Sous clé, à l'écart.
  text: Matui ɖe nu me kple safui, le aga.
  status: draft
q10.c:
  fr: Derrière les sacs de cacao.
  text: Ɖe koko kotokuawo megbe.
  status: draft
q10.explanation:
  fr: Sous clé et à l'écart, le poison n'atteint ni les enfants, ni les repas, ni le cacao.
  text: Ne wotui kple safui le aga la, aɖia meɖoa ɖeviwo, nuɖuɖu alo koko gbɔ o.
  status: draft
alt.exposure:
  fr: Un homme en manches courtes près d'un pulvérisateur, avec des flèches qui mènent du brouillard de produit à sa peau, ses yeux, son nez et sa bouche, et une croix.
  text: Ŋutsu si do awu abɔ kpui le pulvérisateur gbɔ, eye aŋutrɔwo tso atikea ƒe afu me yi eƒe ŋutigbalẽ, ŋku, ŋɔti kple nu gbɔ, kple atitsoga.
  status: draft
alt.label:
  fr: Un bidon scellé à étiquette sans marque porte une coche, à côté d'une bouteille de boisson remplie de produit, sans étiquette, marquée d'une croix.
  text: Dzesi nyui le bidon si nu wotre eye nuŋutigbalẽ le eŋu la ŋu, eye atitsoga le nunono ƒe atukpa si me wokɔ atike ɖo, nuŋutigbalẽ manɔmee la ŋu.
  status: draft
alt.gear:
  fr: Un adulte avec chapeau, lunettes, masque, gants, manches longues et pantalon sur les bottes traite un cacaoyer, le brouillard s'éloignant de lui.
  text: Ame tsitsi si ɖɔ kuku, do gaŋkui, masque, asiwuiwo, awu abɔ didi kple atalegbe ɖe bottes dzi le atike hlẽm ɖe kokoti ŋu, eye atikea ƒe afu le dzodzom le egbɔ.
  status: draft
alt.rinse:
  fr: Trois étapes montrent des mains gantées qui vident l'eau d'un bidon dans le pulvérisateur avec le chiffre 3, percent le bidon, puis ferment un coffre au cadenas.
  text: "Afɔɖeɖe etɔ̃: asi siwo do asiwui kɔ bidon me tsi ɖe pulvérisateur me kple xexlẽme 3, woŋɔ bidon la, eye wotu aɖaka kple safui."
  status: draft
alt.first-aid:
  fr: Une femme verse de l'eau claire sur l'œil d'un homme penché, puis une flèche mène à un centre de santé, avec l'étiquette du produit.
  text: Nyɔnu aɖe le tsi dzadzɛ kɔm ɖe ŋutsu si bɔbɔ ƒe ŋku dzi, eye aŋutrɔ fia kɔdzi, kple atikea ƒe nuŋutigbalẽ.
  status: draft
alt.children:
  fr: Deux enfants avec leur cartable marchent vers l'école, à l'écart d'un pulvérisateur, d'un coupe-coupe et d'un gros sac barrés d'une croix.
  text: Ɖevi eve tsɔ woƒe sukukotokuwo yina suku, le adzɔge tso pulvérisateur, coupe-coupe kple kotoku gã siwo dzi wota atitsoga ɖo gbɔ.
  status: draft
alt.dress-full:
  fr: Un adulte avec chapeau, lunettes, masque, gants, manches longues et pantalon sur les bottes.
  text: Ame tsitsi kple kuku, gaŋkui, masque, asiwuiwo, awu abɔ didi kple atalegbe ɖe bottes dzi.
  status: draft
alt.dress-cloth:
  fr: Un adulte avec chapeau, foulard sur la bouche, mains nues, manches longues et pantalon sur les bottes.
  text: Ame tsitsi kple kuku, taku ɖe nu, asi ƒuƒlu, awu abɔ didi kple atalegbe ɖe bottes dzi.
  status: draft
alt.dress-short:
  fr: Un adulte avec chapeau, masque, gants, manches courtes, short et sandales.
  text: Ame tsitsi kple kuku, masque, asiwuiwo, awu abɔ kpui, atalegbe kpui kple sandales.
  status: draft
alt.distance:
  fr: Un adulte en tenue complète traite un cacaoyer, séparé d'un ruisseau, d'un puits et d'une maison par une flèche marquée 10 m.
  text: Ame tsitsi si do awuawo katã le atike hlẽm ɖe kokoti ŋu, eye aŋutrɔ fia mita 10 le eya kple tɔʋu, vudo kple aƒe dome.
  status: draft
alt.poisoned:
  fr: Un homme en sueur se tient la tête près d'un pulvérisateur posé, et une flèche mène à un centre de santé, à côté de trois sacs de cacao.
  text: Ŋutsu si le fifia tem lé eƒe ta le pulvérisateur si le anyigba gbɔ, eye aŋutrɔ fia kɔdzi, le koko kotoku etɔ̃ xa.
  status: draft
