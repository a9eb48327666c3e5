title:
  fr: Bien vendre et faire ses comptes
  text: Nudzadzra nyuie kple akɔntabubu
  status: draft
s1:
  fr: Un acheteur arrive, mesure votre cacao au bol et annonce son prix.
  text: Nuƒlela aɖe va, etsɔ bol dzidze wò koko, eye wògblɔ eƒe asi.
  status: draft
s2:
  fr: Vous ne connaissez ni votre poids, ni votre qualité.
  text: Mènya wò koko ƒe kpekpeme alo eƒe nyonyo o.
  status: draft
s3:
  fr: Vous ne pouvez donc pas discuter.
  text: Eya ta màte ŋu ahe asi kplii o.
  status: draft
s4:
  fr: "Prenons un prix qui sert seulement d'exemple : 2 000 francs le kilo."
  text: "Na míatsɔ asi aɖe awɔ kpɔɖeŋu ko: franc 2 000 ɖe kilo ɖeka ta."
  status: draft
s5:
  fr: Votre sac pèse 60 kg, mais l'acheteur en compte 55.
  text: Wò kotokua kpe kg 60, gake nuƒlela la xlẽ 55.
  status: draft
s6:
  fr: Sur ce seul sac, vous perdez 10 000 francs.
  text: Le kotoku ɖeka sia ko dzi la, franc 10 000 bu ɖe wò.
  status: draft
s7:
  fr: Prenez cent fèves au hasard, en haut, au milieu et au fond du sac.
  text: Tsɔ kokoku alafa ɖeka tiatia manɔmee, tso kotokua ƒe tame, titina kple egɔme.
  status: draft
s8:
  fr: Un adulte les coupe en long, sur une planche.
  text: Ame tsitsi aɖe nema wo me le didime, le ʋuƒo dzi.
  status: draft
s9:
  fr: "Faites trois tas : les fèves moisies, les grises, et les abîmées."
  text: "Ƒo kɔ etɔ̃: ku siwo ŋu moisissure le, esiwo le abe dzofi ene, kple gbegblẽawo."
  status: draft
s35:
  fr: Les abîmées sont les fèves trouées, germées ou plates.
  text: Gbegblẽawo enye ku siwo ŋɔ, esiwo mie alo gbadzɛawo.
  status: draft
s10:
  fr: Dans le meilleur cacao, aucun tas ne dépasse trois fèves.
  text: Le koko nyuitɔ me la, kɔ aɖeke mewua ku etɔ̃ o.
  status: draft
s11:
  fr: Gardez les mauvais lots à part.
  text: Da koko gbegblẽawo ɖe vovo.
  status: draft
s12:
  fr: Les acheteurs pour l'Europe veulent savoir de quel champ vient chaque sac.
  text: Ame siwo ƒlea koko na Europa la dina be yewoanya agble si me kotoku ɖe sia ɖe tso.
  status: draft
s13:
  fr: Demandez à votre coopérative d'enregistrer vos parcelles.
  text: Bia wò coopérative be wòaŋlɔ wò agblewo ɖe agbalẽ me.
  status: draft
s14:
  fr: Cet enregistrement n'est pas un titre de propriété.
  text: Nuŋɔŋlɔ sia menye agbalẽ si fia be anyigbaa nye tɔwò o.
  status: draft
s15:
  fr: Ne vendez jamais le cacao d'un autre sous votre nom.
  text: Mègadzra ame bubu ƒe koko le wò ŋkɔ me gbeɖe o.
  status: draft
s16:
  fr: Demandez à la coopérative le prix indicatif, un repère publié tous les quinze jours.
  text: Bia coopérative la le prix indicatif ŋu, si nye asi si woɖena ɖe go ŋkeke wuiatɔ̃ ɖe sia ɖe tsɔ fiaa mɔ.
  status: draft
s17:
  fr: Pesez vos sacs avant la vente, et refusez la vente au bol.
  text: Da wò kotokuwo le nudanu dzi hafi nàdzra wo, eye mègalɔ̃ woatsɔ bol adzidzee o.
  status: draft
s18:
  fr: Vendez à une coopérative ou à un acheteur enregistré.
  text: Dzrae na coopérative alo nuƒlela si ƒe ŋkɔ le agbalẽ me.
  status: draft
s19:
  fr: Vérifiez que sa balance vide marque zéro.
  text: Kpɔ egbɔ be eƒe nudanu fia zéro ne naneke mele edzi o.
  status: draft
s20:
  fr: Exigez un reçu avec la date, le poids, le prix et les retenues.
  text: Bia kokoko be woana wò fexegbalẽ si dzi ŋkekea, kpekpemea, asia kple retenue-awo le.
  status: draft
s36:
  fr: Les retenues, c'est ce que l'acheteur enlève de votre argent.
  text: Retenue enye nu si nuƒlela la ɖena le wò ga me.
  status: draft
s21:
  fr: Dans notre exemple, vous vendez 100 kg pour 200 000 francs.
  text: Le míaƒe kpɔɖeŋua me la, èdzra kg 100 xɔ franc 200 000.
  status: draft
s22:
  fr: Le travail, les outils et le transport ont coûté 80 000 francs.
  text: Dɔwɔwɔ, dɔwɔnuwo kple agbatsɔtsɔ xɔ franc 80 000.
  status: draft
s23:
  fr: "Il reste 120 000 francs : c'est votre marge, ce que vous gagnez vraiment."
  text: "Franc 120 000 susɔ: esiae nye wò viɖe, nu si nèkpɔ ŋutɔŋutɔ."
  status: draft
s24:
  fr: Chez vous, comptez aussi le travail familial, le crédit et la part du propriétaire.
  text: Le gbɔwò la, bu ƒomea ƒe dɔwɔwɔ, gadodo kple anyigbatɔ ƒe gome hã de eme.
  status: draft
s25:
  fr: L'erreur, c'est de prendre tout l'argent de la vente pour un bénéfice.
  text: Vodadaa enye be woabu ga si katã wokpɔ le nudzadzraa me be enye viɖe.
  status: draft
s26:
  fr: Mettez d'abord de côté les dépenses de la prochaine saison, car les prix peuvent baisser.
  text: Ɖe agbledeɣi si gbɔna ƒe gagbegblẽ ɖe aga gbã, elabena asiwo ate ŋu aɖiɖi.
  status: draft
s27:
  fr: Vous éviterez de promettre votre récolte à bas prix contre un prêt.
  text: Ekema mahiã be nàtsɔ wò koko ado ŋugbe le asi bɔbɔe nu ɖe gadodo ta o.
  status: draft
s28:
  fr: Retenez trois choses.
  text: Ɖo ŋku nu etɔ̃ dzi.
  status: draft
s29:
  fr: Connaissez votre qualité, votre poids et le prix du moment.
  text: Nya wò koko ƒe nyonyo, eƒe kpekpeme kple asi si li fifia.
  status: draft
s30:
  fr: Vendez votre propre cacao, contre un reçu.
  text: Dzra wò ŋutɔ wò koko, eye nàxɔ fexegbalẽ.
  status: draft
s31:
  fr: Retirez vos dépenses avant de compter votre gain.
  text: Ɖe wò gagbegblẽwo le eme hafi nàxlẽ wò viɖe.
  status: draft
s32:
  fr: Avant la prochaine vente, coupez cent fèves et comptez les défauts.
  text: Hafi nàdzra koko ake la, ma ku alafa ɖeka me, eye nàxlẽ esiwo menyo o.
  status: draft
s33:
  fr: Retrouvez ensuite votre dernier reçu.
  text: Emegbe di wò fexegbalẽ mamlɛtɔ.
  status: draft
s34:
  fr: Entrez cette vente et ses dépenses dans l'application.
  text: Ŋlɔ nudzadzra sia kple eƒe gagbegblẽwo ɖe application la me.
  status: draft
q1.prompt:
  fr: La balance de l'acheteur est encore vide. Laquelle est bien réglée ?
  text: Naneke mele nuƒlela la ƒe nudanu dzi haɖe o. Kae woɖo nyuie?
  status: draft
q1.a:
  fr: Cette balance.
  text: Nudanu sia.
  status: draft
q1.b:
  fr: Cette balance.
  text: Nudanu sia.
  status: draft
q1.c:
  fr: Cette balance.
  text: Nudanu sia.
  status: draft
q1.explanation:
  fr: Une balance vide doit marquer zéro, sinon le poids sera faux.
  text: Ele be nudanu ƒuƒlu nafia zéro; ne menye nenema o la, kpekpemea masɔ o.
  status: draft
q2.prompt:
  fr: Un acheteur veut mesurer votre cacao au bol. Que faites-vous ?
  text: Nuƒlela aɖe di be yeatsɔ bol adzidze wò koko. Nu ka nàwɔ?
  status: draft
q2.a:
  fr: J'exige une balance.
  text: Mabia nudanu kokoko.
  status: draft
q2.b:
  fr: Je prends mon propre bol.
  text: Mazã nye ŋutɔ nye bol.
  status: draft
q2.c:
  fr: Je compte bien les bols.
  text: Maxlẽ bol-awo nyuie.
  status: draft
q2.explanation:
  fr: Le cacao se vend au kilo. Un bol ne dit pas le vrai poids.
  text: Wodzraa koko le kilo nu. Bol mefiaa kpekpeme vavãtɔ o.
  status: draft
q3.prompt:
  fr: Vous voulez connaître la qualité d'un sac. Quelles fèves coupez-vous ?
  text: Èdi be yeanya kotoku aɖe me koko ƒe nyonyo. Ku kawo mee nàma?
  status: draft
q3.a:
  fr: Les cent plus belles.
  text: Alafa ɖeka siwo nyo wu.
  status: draft
q3.b:
  fr: Cent fèves du dessus.
  text: Ku alafa ɖeka siwo le etame.
  status: draft
q3.c:
  fr: Cent fèves prises au hasard.
  text: Ku alafa ɖeka siwo wotsɔ tiatia manɔmee.
  status: draft
q3.explanation:
  fr: Seules des fèves prises au hasard montrent la qualité de tout le sac.
  text: Ku siwo wotsɔ tiatia manɔmee koe fiaa kotoku bliboa ƒe nyonyo.
  status: draft
q4.prompt:
  fr: Vous avez un bon lot et un lot mal fermenté. Comment les vendez-vous ?
  text: Koko nyui kple koko si meʋã nyuie o le asiwò. Aleke nàdzra wo?
  status: draft
q4.a:
  fr: Séparément.
  text: Ɖe sia ɖe ɖe vovo.
  status: draft
q4.b:
  fr: Bien mélangés.
  text: Matsaka wo nyuie.
  status: draft
q4.c:
  fr: Le bon au-dessus du mauvais.
  text: Nyuia nanɔ gbegblẽa dzi.
  status: draft
q4.explanation:
  fr: Mélangées, les mauvaises fèves font baisser le prix de tout le cacao.
  text: Ne wotsaka wo la, ku gbegblẽawo ɖea kokoa katã ƒe asi dzi kpɔtɔna.
  status: draft
q5.prompt:
  fr: Un inconnu veut vendre ses sacs sous votre nom. Que faites-vous ?
  text: Ame aɖe si mènya o di be yeadzra yeƒe kotokuwo le wò ŋkɔ me. Nu ka nàwɔ?
  status: draft
q5.a:
  fr: Je vends seulement les miens.
  text: Tɔnyewo ko madzra.
  status: draft
q5.b:
  fr: J'accepte un seul sac.
  text: Malɔ̃ ɖe kotoku ɖeka ko dzi.
  status: draft
q5.c:
  fr: J'accepte si son cacao est bien sec.
  text: Malɔ̃ ne eƒe koko ƒu nyuie.
  status: draft
q5.explanation:
  fr: Chaque sac vendu sous votre nom doit venir de vos parcelles.
  text: Ele be kotoku ɖe sia ɖe si wodzra le wò ŋkɔ me la natso wò agblewo me.
  status: draft
q6.prompt:
  fr: Vous vendez demain. Comment connaître le prix du moment ?
  text: Àdzra koko etsɔ. Aleke nàwɔ anya asi si li fifia?
  status: draft
q6.a:
  fr: Je regarde mon vieux reçu.
  text: Makpɔ nye fexegbalẽ xoxoa.
  status: draft
q6.b:
  fr: Je demande à la coopérative.
  text: Mabia coopérative la.
  status: draft
q6.c:
  fr: Je crois le premier acheteur venu.
  text: Maxɔ nuƒlela gbãtɔ si ava dzi ase.
  status: draft
q6.explanation:
  fr: Un nouveau prix indicatif est publié tous les quinze jours.
  text: Woɖea prix indicatif yeye ɖe go ŋkeke wuiatɔ̃ ɖe sia ɖe.
  status: draft
q7.prompt:
  fr: L'acheteur vous paie. Que demandez-vous avant de partir ?
  text: Nuƒlela la xe fe na wò. Nu ka nàbia hafi adzo?
  status: draft
q7.a:
  fr: Son numéro de téléphone.
  text: Eƒe kaƒomɔ ƒe xexlẽdzesi.
  status: draft
q7.b:
  fr: Sa promesse de revenir.
  text: Ŋugbedodo be agatrɔ ava.
  status: draft
q7.c:
  fr: Un reçu avec le poids et le prix.
  text: Fexegbalẽ si dzi kpekpemea kple asia le.
  status: draft
q7.explanation:
  fr: Le reçu prouve la date, le poids, le prix et les retenues.
  text: Fexegbalẽa ɖoa kpe ŋkekea, kpekpemea, asia kple retenue-awo dzi.
  status: draft
q8.prompt:
  fr: Par exemple, vous vendez pour 100 000 francs, après 40 000 francs de dépenses. Quelle est votre marge ?
  text: Le kpɔɖeŋu me, èdzra nu xɔ franc 100 000, le esi nègblẽ franc 40 000 vɔ megbe. Nenie nye wò viɖe?
  status: draft
q8.a:
  fr: 100 000 francs.
  text: Franc 100 000.
  status: draft
q8.b:
  fr: 60 000 francs.
  text: Franc 60 000.
  status: draft
q8.c:
  fr: 40 000 francs.
  text: Franc 40 000.
  status: draft
q8.explanation:
  fr: La marge, c'est la vente moins les dépenses.
  text: Viɖe enye nu si susɔna ne èɖe gagbegblẽwo le nudzadzra ƒe ga me.
  status: draft
q9.prompt:
  fr: Vous venez de toucher l'argent du cacao. Que faites-vous d'abord ?
  text: Èxɔ kokoa ƒe ga fifi laa. Nu ka nàwɔ gbã?
  status: draft
q9.a:
  fr: Je fais mes gros achats.
  text: Maƒle nye nu gãwo.
  status: draft
q9.b:
  fr: Je dépense tout, puis j'emprunte.
  text: Magblẽ wo katã, eye mado ga emegbe.
  status: draft
q9.c:
  fr: Je garde de quoi payer la prochaine saison.
  text: Madzra ga ɖo na agbledeɣi si gbɔna.
  status: draft
q9.explanation:
  fr: Cette réserve vous évite de promettre votre récolte à bas prix.
  text: Ne ga sia li la, mahiã be nàtsɔ wò koko ado ŋugbe le asi bɔbɔe nu o.
  status: draft
q10.prompt:
  fr: À quoi sert l'enregistrement de votre parcelle ?
  text: Viɖe kae le wò agble ŋɔŋlɔ ɖe agbalẽ me ŋu?
  status: draft
q10.a:
  fr: À montrer d'où vient le cacao.
  text: Efiaa afi si kokoa tso.
  status: draft
q10.b:
  fr: À prouver que la terre est à moi.
  text: Eɖoa kpe edzi be anyigbaa nye tɔnye.
  status: draft
q10.c:
  fr: À garantir mon prix.
  text: Enaa kakaɖedzim le nye asi ŋu.
  status: draft
q10.explanation:
  fr: Il relie chaque sac à son champ. Ce n'est pas un titre de propriété.
  text: Efiaa agble si me kotoku ɖe sia ɖe tso. Menye agbalẽ si fia be anyigbaa nye tɔwò o.
  status: draft
alt.bowl:
  fr: Un acheteur mesure du cacao au bol sous une croix, à côté d'un sac posé sur une balance sous une coche.
  text: Atitsoga le nuƒlela si tsɔ bol le koko dzidzem ŋu, eye dzesi nyui le kotoku si le nudanu dzi ŋu.
  status: draft
alt.missing-kilos:
  fr: Deux balances portent le même sac, l'une marquée 60 kg avec une coche, l'autre 55 kg avec une croix et des billets qui s'envolent.
  text: "Kotoku ɖeka ma ke le nudanu eve dzi: ɖeka fia kg 60, kple dzesi nyui; evelia fia kg 55, kple atitsoga kple gagbalẽ siwo le dzodzom."
  status: draft
alt.cut-test:
  fr: Une planche de cent fèves coupées, en dix rangées de dix, presque toutes brunes, avec une fève moisie, une grise et une trouée agrandies à côté.
  text: Ku alafa ɖeka siwo me woma le ʋuƒo dzi, le fli ewo me ewo ewo; wo katã kloe le kɔdzẽ, eye ku si ŋu moisissure le, esi le abe dzofi ene kple esi ŋɔ le wo xa.
  status: draft
alt.trace:
  fr: Des flèches relient une parcelle de cacaoyers marquée d'un repère, un sac étiqueté et un reçu, qui portent tous le numéro 12.
  text: Aŋutrɔwo do ka kple kokogble si ŋu dzesi le, kotoku si ŋu nuŋutigbalẽ le kple fexegbalẽ, eye xexlẽme 12 le wo katã ŋu.
  status: draft
alt.weighing:
  fr: Une planteuse, son sac à ses pieds, montre du doigt le zéro d'une balance vide à un acheteur qui tient un carnet de reçus.
  text: Nyɔnu agbledela si ƒe kotoku le eƒe afɔ nu la le asi fiam nudanu ƒuƒlu ƒe zéro na nuƒlela si lé fexegbalẽwo ɖe asi.
  status: draft
alt.margin:
  fr: Une pile de billets marquée 200 000 se partage en une pile marquée 80 000 près d'outils et une pile marquée 120 000 près d'une maison.
  text: "Gagbalẽ siwo ŋu woŋlɔ 200 000 ɖo la ma ɖe eve: 80 000 le dɔwɔnuwo gbɔ, eye 120 000 le aƒe gbɔ."
  status: draft
alt.scale-zero:
  fr: Une balance vide à grand cadran, dont l'aiguille est sur le 0.
  text: Nudanu ƒuƒlu si ƒe mo lolo, eye eƒe abui le 0 dzi.
  status: draft
alt.scale-below:
  fr: Une balance vide à grand cadran, dont l'aiguille est loin à gauche du 0.
  text: Nudanu ƒuƒlu si ƒe mo lolo, eye eƒe abui le 0 ƒe miame ʋĩi.
  status: draft
alt.scale-above:
  fr: Une balance vide à grand cadran, dont l'aiguille est loin à droite du 0.
  text: Nudanu ƒuƒlu si ƒe mo lolo, eye eƒe abui le 0 ƒe ɖusime ʋĩi.
  status: draft
alt.set-aside:
  fr: Une planteuse range une part de ses billets dans une boîte près d'un sécateur et de sacs vides, avec une coche, à côté d'un porte-monnaie vide marqué d'une croix.
  text: Nyɔnu agbledela aɖe le eƒe ga ƒe akpa aɖe dem aɖakavi me le sécateur kple kotoku ƒuƒluwo gbɔ, kple dzesi nyui, eye atitsoga le gakotoku ƒuƒlu ŋu.
  status: draft
