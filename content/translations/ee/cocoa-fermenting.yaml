title:
  fr: Bien fermenter
  text: Na kokoa naʋã nyuie
  status: draft
s1:
  fr: L'acheteur coupe vos fèves sèches pour regarder dedans.
  text: Nuƒlela la maa wò kokoku ƒuƒuwo me be yeakpɔ eme.
  status: draft
s2:
  fr: Une fève grise et lisse n'a pas fermenté.
  text: Ku si me le abe dzofi ene eye wòzrɔ̃ la meʋã o.
  status: draft
s3:
  fr: Une fève violette n'a pas assez fermenté.
  text: Ku si me le violet la meʋã wòde o.
  status: draft
s4:
  fr: La bonne fève est brune, avec de petites fentes.
  text: Ku nyui me nɔa kɔdzẽ, eye gbagbãƒe suewo nɔa eme.
  status: draft
s5:
  fr: Fermenter, c'est laisser les fèves chauffer en tas, dans leur pulpe blanche.
  text: Koko ʋaʋã enye be nàgblẽ kuawo ɖe kɔ me le woƒe pulpe ɣi me, woaxɔ dzo.
  status: draft
s6:
  fr: C'est là que commence le goût du chocolat.
  text: Afi mae chocolat ƒe vivi dzea egɔme le.
  status: draft
s7:
  fr: Un sac mal fermenté se vend moins cher, ou se fait refuser.
  text: Kotoku si ƒe koko meʋã nyuie o la ƒe asi bɔbɔna, alo womexɔnɛ o.
  status: draft
s8:
  fr: Le séchage ne pourra rien réparer.
  text: Esiasia mate ŋu aɖɔ naneke ɖo o.
  status: draft
s9:
  fr: Commencez dès que les cabosses sont ouvertes, à l'abri du plein soleil.
  text: Dze egɔme ne ègbã kokotsetseawo ko, le afi si ŋdɔ sesẽ meɖona o.
  status: draft
s10:
  fr: Posez des bâtons au sol, puis des feuilles de bananier.
  text: Ɖo atiwo anyigba, eye nàɖo akɔɖu ƒe aŋgbawo wo dzi.
  status: draft
s11:
  fr: Percez ces feuilles, pour laisser couler le jus.
  text: Ŋɔ aŋgba siawo be kokoa ƒe tsi nasi adzo.
  status: draft
s12:
  fr: "Versez les fèves en tas : de 90 à 250 kg."
  text: "Ƒo kɔ kuawo: kg 90 va ɖo 250."
  status: draft
s41:
  fr: C'est lourd comme deux à cinq sacs de ciment.
  text: Ekpena abe ciment kotoku eve va ɖo atɔ̃ ene.
  status: draft
s13:
  fr: Couvrez bien avec d'autres feuilles, tenues par des bouts de bois.
  text: Tsyɔ aŋgba bubuwo edzi nyuie, eye nàtsɔ ati kakɛwo ate wo dzi.
  status: draft
s14:
  fr: Un petit tas, de moins de 50 kg, chauffe souvent mal.
  text: Zi geɖe la, kɔ sue si mede kg 50 o la mexɔa dzo nyuie o.
  status: draft
s40:
  fr: C'est le poids d'un sac de ciment.
  text: Esia nye ciment kotoku ɖeka ƒe kpekpeme.
  status: draft
s15:
  fr: Pour si peu de fèves, prenez un panier garni de feuilles, et couvrez-le bien.
  text: Ne kuawo le ʋɛ nenema la, zã kusi si me woɖo aŋgbawo, eye nàtsyɔ nu edzi nyuie.
  status: draft
s16:
  fr: Pour une grosse récolte, une caisse en bois percée convient aussi.
  text: Ne kokoa sɔ gbɔ la, aɖaka si wotsɔ ʋuƒo wɔ eye woŋɔ la hã nyo.
  status: draft
s17:
  fr: Évitez le métal et le plastique fermé.
  text: Mègazã nu si wotsɔ ga wɔ alo aŋe si nu wotu o.
  status: draft
s18:
  fr: N'utilisez jamais un sac d'engrais.
  text: Mègazã aɖu ƒe kotoku gbeɖe o.
  status: draft
s19:
  fr: Après deux jours, ouvrez le tas et remuez avec une pelle en bois.
  text: Le ŋkeke eve megbe la, ʋu kɔa, eye nàtsɔ sofi si wotsɔ ati wɔ ablui.
  status: draft
s20:
  fr: Ramenez les fèves du bord vers le centre, puis recouvrez.
  text: He ku siwo le eto la va titina, eye nàgbugbɔ nu atsyɔ edzi.
  status: draft
s21:
  fr: Recommencez deux jours plus tard.
  text: Gawɔe ake le ŋkeke eve megbe.
  status: draft
s22:
  fr: Le tas doit être chaud et sentir le vinaigre.
  text: Ele be kɔa naxɔ dzo, eye wòaʋẽ abe aha tsitsi ene.
  status: draft
s23:
  fr: S'il sent le pourri, séchez ces fèves tout de suite, à part.
  text: Ne ele ʋeʋẽm abe nu ƒaƒã ene la, sia ku siawo enumake, ɖe vovo.
  status: draft
s24:
  fr: La fermentation dure six jours entiers.
  text: Koko ʋaʋã xɔa ŋkeke ade blibo.
  status: draft
s25:
  fr: Par exemple, vous faites le tas le lundi.
  text: Le kpɔɖeŋu me, èƒo kɔa le dzoɖagbe.
  status: draft
s26:
  fr: Vous remuez le mercredi, puis le vendredi.
  text: Àblui le kuɖagbe, kple emegbe le fiɖagbe.
  status: draft
s27:
  fr: Le dimanche, vous étalez les fèves pour les sécher.
  text: Le kɔsiɖagbe la, àkaka kuawo be woaƒu.
  status: draft
s28:
  fr: L'erreur, c'est d'arrêter trop tôt parce qu'un acheteur passe.
  text: Vodadaa enye be woadzudzɔ kaba akpa le esi nuƒlela aɖe va ta.
  status: draft
s29:
  fr: Vos fèves resteront violettes.
  text: Wò kuwo me atsi violet.
  status: draft
s30:
  fr: N'ajoutez pas non plus de fèves fraîches à un tas commencé.
  text: Mègatsɔ ku mumuwo akpe kɔ si dze ʋaʋã gɔme xoxo hã o.
  status: draft
s31:
  fr: Chaque jour où vous ouvrez des cabosses, faites un nouveau tas.
  text: Gbe sia gbe si nègbã kokotsetsewo la, ƒo kɔ yeye.
  status: draft
s32:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s33:
  fr: Couvrez le tas et laissez couler le jus.
  text: Tsyɔ nu kɔa dzi, eye nàna eƒe tsi nasi adzo.
  status: draft
s34:
  fr: Remuez après deux jours, puis après quatre jours.
  text: Blui le ŋkeke eve megbe, kple le ŋkeke ene megbe.
  status: draft
s35:
  fr: Attendez six jours entiers avant de sécher.
  text: Lala ŋkeke ade blibo hafi nàsiae.
  status: draft
s36:
  fr: Pour votre prochain tas, prenez une ficelle.
  text: Di ka aɖe na wò kɔ si gbɔna.
  status: draft
s37:
  fr: Faites un nœud après chaque nuit.
  text: Sa kɔ ɖeka ɖe ka la me le zã ɖe sia ɖe megbe.
  status: draft
s38:
  fr: Remuez au deuxième nœud, puis au quatrième.
  text: Blu kokoa ne èsa ka la zi evelia, kple zi enelia.
  status: draft
s39:
  fr: Au sixième nœud, mettez les fèves à sécher.
  text: Ne èsa ka la zi adelia la, sia kuawo.
  status: draft
q1.prompt:
  fr: Vous coupez trois fèves sèches. Laquelle est bien fermentée ?
  text: Èma kokoku ƒuƒu etɔ̃ me. Kae ʋã nyuie?
  status: draft
q1.a:
  fr: Cette fève.
  text: Ku sia.
  status: draft
q1.b:
  fr: Cette fève.
  text: Ku sia.
  status: draft
q1.c:
  fr: Cette fève.
  text: Ku sia.
  status: draft
q1.explanation:
  fr: Une fève bien fermentée est brune, avec de petites fentes.
  text: Ku si ʋã nyuie me nɔa kɔdzẽ, eye gbagbãƒe suewo nɔa eme.
  status: draft
q2.prompt:
  fr: Combien de temps dure une bonne fermentation ?
  text: Ŋkeke nenie koko ʋaʋã nyui xɔna?
  status: draft
q2.a:
  fr: Trois jours.
  text: Ŋkeke etɔ̃.
  status: draft
q2.b:
  fr: Douze jours.
  text: Ŋkeke wuieve.
  status: draft
q2.c:
  fr: Six jours.
  text: Ŋkeke ade.
  status: draft
q2.explanation:
  fr: Il faut six jours entiers pour obtenir des fèves bien brunes.
  text: Ehiã ŋkeke ade blibo hafi kuawo nanɔ kɔdzẽ nyuie.
  status: draft
q3.prompt:
  fr: Vous faites le tas lundi. Quand le remuez-vous ?
  text: Èƒo kɔa le dzoɖagbe. Ɣekaɣi nàblui?
  status: draft
q3.a:
  fr: Mardi seulement.
  text: Blaɖagbe ko.
  status: draft
q3.b:
  fr: Samedi et dimanche.
  text: Memleɖagbe kple kɔsiɖagbe.
  status: draft
q3.c:
  fr: Mercredi et vendredi.
  text: Kuɖagbe kple fiɖagbe.
  status: draft
q3.explanation:
  fr: On remue après deux jours, puis après quatre, pour que toutes les fèves chauffent.
  text: Woblunɛ le ŋkeke eve megbe, kple le ene megbe, be kuawo katã naxɔ dzo.
  status: draft
q4.prompt:
  fr: Vous posez les feuilles du fond. Que prévoyez-vous pour le jus ?
  text: Èle aŋgba siwo anɔ ete la ɖom. Nu ka nàwɔ ɖe kokoa ƒe tsi ŋu?
  status: draft
q4.a:
  fr: Des trous pour qu'il coule.
  text: Maɖe dowo be wòasi adzo.
  status: draft
q4.b:
  fr: Un plastique pour le retenir.
  text: Maɖo aŋe be wòalée ɖe te.
  status: draft
q4.c:
  fr: Un rebord de terre.
  text: Matsɔ anyi aƒo kpo ɖe eto.
  status: draft
q4.explanation:
  fr: Des fèves qui baignent dans leur jus fermentent mal.
  text: Ku siwo nyrɔ ɖe woƒe tsi me la meʋãna nyuie o.
  status: draft
q5.prompt:
  fr: Vous avez très peu de fèves. Où les faites-vous fermenter ?
  text: Kokoku ʋɛ aɖewo koe le asiwò. Nu ka me nàna woaʋã le?
  status: draft
q5.a:
  fr: Dans un sac en plastique.
  text: Le aŋe kotoku me.
  status: draft
q5.b:
  fr: Dans un panier garni de feuilles.
  text: Le kusi si me woɖo aŋgbawo me.
  status: draft
q5.c:
  fr: Dans une bassine en métal.
  text: Le gagba me.
  status: draft
q5.explanation:
  fr: Bien couvert, le panier garde la chaleur et laisse couler le jus.
  text: Ne wotsyɔ nu kusia dzi nyuie la, eléa dzoxɔxɔ ɖe eme, eye wòɖea mɔ tsia sina.
  status: draft
q6.prompt:
  fr: Après deux jours, le tas est chaud et sent le vinaigre. Que faites-vous ?
  text: Le ŋkeke eve megbe la, kɔa xɔ dzo, eye wòle ʋeʋẽm abe aha tsitsi ene. Nu ka nàwɔ?
  status: draft
q6.a:
  fr: Je remue et je recouvre.
  text: Mablui, eye magbugbɔ nu atsyɔ edzi.
  status: draft
q6.b:
  fr: Je l'arrose d'eau.
  text: Makɔ tsi ɖe edzi.
  status: draft
q6.c:
  fr: Je le fais sécher tout de suite.
  text: Masiae enumake.
  status: draft
q6.explanation:
  fr: La chaleur et l'odeur de vinaigre montrent que tout va bien.
  text: Dzoxɔxɔ kple aha tsitsi ƒe ʋeʋẽ fia be nu sia nu le edzi yim nyuie.
  status: draft
q7.prompt:
  fr: Un acheteur passe au troisième jour de fermentation. Que faites-vous ?
  text: Nuƒlela aɖe va le koko ʋaʋã ƒe ŋkeke etɔ̃lia dzi. Nu ka nàwɔ?
  status: draft
q7.a:
  fr: Je laisse fermenter.
  text: Magblẽe ɖi wòaʋã.
  status: draft
q7.b:
  fr: J'arrête pour sécher.
  text: Madzudzɔ, eye masiae.
  status: draft
q7.c:
  fr: Je sèche la moitié du tas.
  text: Masia kɔa ƒe afã.
  status: draft
q7.explanation:
  fr: Arrêtées trop tôt, les fèves restent violettes et valent moins.
  text: Ne wodzudzɔ kaba akpa la, kuawo me tsia violet, eye woƒe asi bɔbɔna.
  status: draft
q8.prompt:
  fr: Votre tas a deux jours. Vous ouvrez d'autres cabosses. Où vont ces fèves ?
  text: Wò kɔa xɔ ŋkeke eve. Ègbã kokotsetse bubuwo. Afi ka ku siawo ayi?
  status: draft
q8.a:
  fr: Au centre du premier tas.
  text: Kɔ gbãtɔ ƒe titina.
  status: draft
q8.b:
  fr: Dans un nouveau tas.
  text: Kɔ yeye me.
  status: draft
q8.c:
  fr: Sur le premier tas.
  text: Kɔ gbãtɔ dzi.
  status: draft
q8.explanation:
  fr: Toutes les fèves d'un tas doivent commencer le même jour.
  text: Ele be kɔ ɖeka me kuwo katã nadze egɔme ŋkeke ɖeka dzi.
  status: draft
q9.prompt:
  fr: Votre tas sent le pourri. Que faites-vous ?
  text: Wò kɔa le ʋeʋẽm abe nu ƒaƒã ene. Nu ka nàwɔ?
  status: draft
q9.a:
  fr: J'attends deux jours.
  text: Malala ŋkeke eve.
  status: draft
q9.b:
  fr: Je le sèche aussitôt, à part.
  text: Masiae enumake, ɖe vovo.
  status: draft
q9.c:
  fr: Je le mélange au bon cacao.
  text: Matsakae kple koko nyuia.
  status: draft
q9.explanation:
  fr: La fermentation est allée trop loin. Ce cacao gâterait les autres sacs.
  text: Kokoa ʋã wògbɔ eme. Koko sia agblẽ kotoku bubuawo.
  status: draft
q10.prompt:
  fr: Vous venez d'ouvrir vos cabosses. Quand faites-vous le tas ?
  text: Ègbã wò kokotsetsewo fifi laa. Ɣekaɣi nàƒo kɔa?
  status: draft
q10.a:
  fr: Demain soir.
  text: Etsɔ fiẽ.
  status: draft
q10.b:
  fr: Tout de suite.
  text: Enumake.
  status: draft
q10.c:
  fr: Après un jour au soleil.
  text: Ne wonɔ ŋdɔ me ŋkeke ɖeka vɔ.
  status: draft
q10.explanation:
  fr: La fermentation commence avec des fèves fraîches, dans leur pulpe.
  text: Koko ʋaʋã dzea egɔme kple ku mumuwo, le woƒe pulpe me.
  status: draft
alt.cut-beans:
  fr: Trois fèves coupées en long, une brune et fendillée avec une coche, une violette et une grise bien lisse avec des croix.
  text: "Ku etɔ̃ siwo me woma le didime: kɔdzẽ si me gbagbãƒewo le, kple dzesi nyui; violet, kple esi le abe dzofi ene hezrɔ̃, kple atitsogawo."
  status: draft
alt.value:
  fr: Deux sacs de même taille, l'un avec une fève brune et une haute pile de pièces, l'autre avec une fève grise et une pile plus basse.
  text: "Kotoku eve siwo sɔ: ɖeka kple ku kɔdzẽ kple gaku geɖe; evelia kple ku si le abe dzofi ene kple gaku ʋɛ."
  status: draft
alt.heap:
  fr: Un tas de fèves blanches vu en coupe, enveloppé de feuilles de bananier et posé sur des bâtons entre lesquels le jus s'écoule.
  text: Ku ɣiwo ƒe kɔ si me woɖe fia, si ŋu woxatsa akɔɖu ƒe aŋgbawo ɖo, le ati siwo dome eƒe tsi le sisim le dzi.
  status: draft
alt.containers:
  fr: Un panier tapissé de feuilles et une caisse en bois percée, pleins de fèves, portent une coche, à côté d'un sac en plastique et d'un fût en métal marqués d'une croix.
  text: Dzesi nyui le kusi si me woɖo aŋgbawo kple aɖaka si woŋɔ, siwo me kuwo yɔ la ŋu, eye atitsoga le aŋe kotoku kple gago ŋu.
  status: draft
alt.turning:
  fr: Une planteuse remue un tas de fèves fumant avec une pelle en bois, et des flèches vont des bords vers le centre.
  text: Nyɔnu agbledela aɖe tsɔ sofi si wotsɔ ati wɔ le kuwo ƒe kɔ si le dzudzɔ tum blum, eye aŋutrɔwo tso eto yi titina.
  status: draft
alt.knots:
  fr: Une ficelle à six nœuds numérotés, chacun sous une lune, avec une pelle en bois aux nœuds 2 et 4 et une claie au soleil au nœud 6.
  text: "Ka si me wosa kɔ ade ɖo, ɖe sia ɖe le ɣleti te: sofi le 2 kple 4 gbɔ, eye claie le ŋdɔ me le 6 gbɔ."
  status: draft
alt.bean-brown:
  fr: Une fève sèche coupée en long, brune et fendillée à l'intérieur.
  text: Ku ƒuƒu si me woma le didime; eme le kɔdzẽ, eye gbagbãƒewo le eme.
  status: draft
alt.bean-violet:
  fr: Une fève sèche coupée en long, violette et serrée à l'intérieur.
  text: Ku ƒuƒu si me woma le didime; eme le violet, eye wòlé ɖe eɖokui ŋu.
  status: draft
alt.bean-slaty:
  fr: Une fève sèche coupée en long, grise et lisse à l'intérieur.
  text: Ku ƒuƒu si me woma le didime; eme le abe dzofi ene, eye wòzrɔ̃.
  status: draft
alt.too-soon:
  fr: Une ficelle à trois nœuds mène à une fève coupée violette avec une croix, au-dessus d'une ficelle à six nœuds qui mène à une fève coupée brune avec une coche.
  text: Ka si me wosa kɔ etɔ̃ ɖo yi ku violet gbɔ, kple atitsoga; le ete la, ka si me wosa kɔ ade ɖo yi ku kɔdzẽ gbɔ, kple dzesi nyui.
  status: draft
