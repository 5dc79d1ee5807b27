- id: d-6100
  level: B2
  topic: Technology
  title: Is my phone listening to me?
  voices: { Marguerite: female, Idan: male }
  sentences:
    - id: s-6100-00
      speaker: Marguerite
      english: I mentioned camping once at dinner, and now I'm being bombarded with tent ads.
      korean: 저녁 먹다가 캠핑 얘기를 한 번 했는데 이제 텐트 광고가 쏟아져.
      notes:
        - phrase: bombarded with
          meaning: ~이 마구 쏟아지는
          explanation: 원래 폭격을 받는다는 뜻이에요. 광고나 질문이 감당 못 할 만큼 올 때 써요.
    - id: s-6100-01
      speaker: Marguerite
      english: You can't tell me this thing isn't eavesdropping on us.
      korean: 이게 우리 말을 엿듣는 게 아니라고는 못 할걸.
      notes:
        - phrase: eavesdropping on
          meaning: ~을 엿듣는
          explanation: 일부러 몰래 듣는 것이에요. 우연히 듣게 되는 것은 overhear예요.
    - id: s-6100-02
      speaker: Idan
      english: I can see why it feels that way, but they hardly need to.
      korean: 왜 그렇게 느끼는지는 알겠는데, 굳이 그럴 필요도 없어.
    - id: s-6100-03
      speaker: Idan
      english: Who brought up camping, and had they been shopping for gear?
      korean: 캠핑 얘기는 누가 꺼냈고, 그 사람이 장비를 알아보고 있었어?
    - id: s-6100-04
      speaker: Marguerite
      english: My sister did, and she'd been comparing sleeping bags on my Wi-Fi all afternoon.
      korean: 언니가 꺼냈고, 오후 내내 우리 집 와이파이로 침낭을 비교하고 있었어.
    - id: s-6100-05
      speaker: Idan
      english: There you go, the advertisers simply put two and two together.
      korean: 거봐, 광고 회사들이 그냥 정황을 맞춰 본 거야.
      notes:
        - phrase: put two and two together
          meaning: 정황을 종합해 짐작하다
          explanation: 흩어진 단서를 합쳐 뻔한 결론에 이른다는 뜻이에요.
    - id: s-6100-06
      speaker: Marguerite
      english: That still seems like an awfully big coincidence to me.
      korean: 그래도 나한테는 우연치고는 너무 심해 보여.
    - id: s-6100-07
      speaker: Idan
      english: Well, you scroll past hundreds of irrelevant ads and only remember the one that fits.
      korean: 글쎄, 상관없는 광고 수백 개는 넘겨 버리고 들어맞는 하나만 기억하잖아.
    - id: s-6100-08
      speaker: Marguerite
      english: So they can predict what I'll talk about without even hearing me?
      korean: 그러니까 내 말을 듣지도 않고 내가 무슨 얘기를 할지 맞힌다는 거야?
    - id: s-6100-09
      speaker: Marguerite
      english: If anything, that's creepier than what I had in mind.
      korean: 오히려 내가 생각했던 것보다 그게 더 소름 끼친다.
      notes:
        - phrase: If anything
          meaning: 오히려
          explanation: 상대의 기대와 반대쪽이 사실에 더 가깝다고 할 때 써요.
    - id: s-6100-10
      speaker: Idan
      english: I agree, so let's at least switch off ad tracking in your settings.
      korean: 나도 그래, 그러니까 적어도 설정에서 광고 추적은 끄자.

- id: d-6101
  level: B2
  topic: Technology
  title: Nobody reads the terms
  voices: { Lowell: male, Bina: female }
  sentences:
    - id: s-6101-00
      speaker: Lowell
      english: You just agreed to forty pages of terms and conditions in under two seconds.
      korean: 너 방금 마흔 쪽짜리 이용 약관에 2초도 안 돼서 동의했어.
    - id: s-6101-01
      speaker: Bina
      english: For all I know I've signed away my house, but I need to pay for parking.
      korean: 집을 넘긴다고 서명했을지도 모르지만 주차비는 내야 하잖아.
      notes:
        - phrase: For all I know
          meaning: 어쩌면 ~일지도 모른다
          explanation: 아는 게 전혀 없어서 터무니없는 일조차 배제 못 한다는 뜻이에요.

- id: d-6102
  level: B2
  topic: Technology
  title: A smart oven that lost its mind
  voices: { Customer: male, Agent: female }
  sentences:
    - id: s-6102-00
      speaker: Customer
      english: Half the features on my oven stopped working overnight, and the app won't load.
      korean: 하룻밤 사이에 오븐 기능 절반이 멈췄고 앱도 안 열려요.
    - id: s-6102-01
      speaker: Agent
      english: I'm afraid we've phased out online support for that particular model.
      korean: 죄송하지만 해당 모델은 온라인 지원을 단계적으로 종료했습니다.
      notes:
        - phrase: phased out
          meaning: 단계적으로 없앴다
          explanation: 제품이나 제도를 서서히 끝낼 때 써요. 서서히 도입하는 것은 phase in이에요.
    - id: s-6102-02
      speaker: Customer
      english: It's four years old, and there's nothing physically wrong with it.
      korean: 4년밖에 안 됐고 기계 자체에는 아무 이상이 없는데요.
    - id: s-6102-03
      speaker: Agent
      english: You can still operate the basic functions manually from the front panel.
      korean: 기본 기능은 앞쪽 조작부에서 수동으로 계속 쓰실 수 있습니다.
    - id: s-6102-04
      speaker: Customer
      english: Had I known you could pull the plug remotely, I'd have bought the cheaper one.
      korean: 원격으로 서비스를 끊어 버릴 수 있는 줄 알았으면 더 싼 걸 샀을 거예요.
      notes:
        - phrase: Had I known
          meaning: 알았더라면
          explanation: Had로 시작하지만 질문이 아니라 과거에 대한 가정이에요. 뒤에 would have가 따라와요.
    - id: s-6102-05
      speaker: Agent
      english: I understand, and I can offer you twenty percent off the current model.
      korean: 이해합니다, 그래서 최신 모델을 20퍼센트 할인해 드릴 수 있습니다.
    - id: s-6102-06
      speaker: Customer
      english: And what's to stop you from doing the same thing to that one?
      korean: 그럼 그 모델에도 똑같이 하지 않는다는 보장이 어디 있나요?
      notes:
        - phrase: what's to stop you from
          meaning: ~하지 않는다는 보장이 있나요?
          explanation: 막을 장치가 없지 않느냐고 따지는 반문이에요.
    - id: s-6102-07
      speaker: Agent
      english: I'm not in a position to guarantee anything beyond three years.
      korean: 3년 이후에 대해서는 제가 보장해 드릴 수 있는 입장이 아닙니다.
    - id: s-6102-08
      speaker: Customer
      english: Then I'll pass, and I'd like to file a formal complaint.
      korean: 그럼 사양할게요, 그리고 정식으로 불만을 접수하고 싶습니다.

- id: d-6103
  level: B2
  topic: Technology
  title: The night the website went down
  voices: { Anjali: female, Cormac: male, Seth: male-2 }
  sentences:
    - id: s-6103-00
      speaker: Anjali
      english: Before we start, the goal here isn't to point fingers at anyone.
      korean: 시작하기 전에, 이 자리는 누구를 탓하려는 게 아니에요.
      notes:
        - phrase: point fingers
          meaning: 남을 탓하다
          explanation: 문제가 생긴 뒤 책임자를 지목하는 것을 말해요. 주로 그러지 말자는 문맥에 나와요.
    - id: s-6103-01
      speaker: Anjali
      english: I just want to understand why the site was down for three hours.
      korean: 사이트가 왜 세 시간 동안 멈췄는지 이해하고 싶을 뿐이에요.
    - id: s-6103-02
      speaker: Seth
      english: I might as well own up, since I'm the one who ran the command.
      korean: 명령을 실행한 게 저니까 그냥 털어놓을게요.
      notes:
        - phrase: own up
          meaning: 잘못을 인정하다
          explanation: 숨길 수도 있는 자기 잘못을 스스로 밝힌다는 뜻이에요.
    - id: s-6103-03
      speaker: Seth
      english: I thought I was connected to the test database, not the real one.
      korean: 실제 데이터베이스가 아니라 테스트용에 접속한 줄 알았어요.
    - id: s-6103-04
      speaker: Cormac
      english: In fairness, the two look identical, and I've nearly done it myself.
      korean: 따지고 보면 둘이 똑같이 생겨서 저도 그럴 뻔한 적이 있어요.
      notes:
        - phrase: In fairness
          meaning: 공정하게 말하자면
          explanation: 비판받는 사람에게도 그럴 사정이 있었다고 편들어 줄 때 써요.
    - id: s-6103-05
      speaker: Anjali
      english: So it was an accident waiting to happen, and Seth happened to be there.
      korean: 그러니까 언젠가 터질 사고였고 마침 세스 씨가 그 자리에 있었던 거네요.
      notes:
        - phrase: an accident waiting to happen
          meaning: 언젠가 터질 사고
          explanation: 위험이 방치돼 있어서 사고가 시간문제인 상황을 말해요.
    - id: s-6103-06
      speaker: Anjali
      english: What I don't understand is why restoring the backup took so long.
      korean: 제가 이해가 안 되는 건 백업 복원이 왜 그렇게 오래 걸렸느냐예요.
    - id: s-6103-07
      speaker: Cormac
      english: We'd been making backups every night, but we'd never actually tried restoring one.
      korean: 백업은 매일 밤 해 왔는데 실제로 복원해 본 적은 한 번도 없었어요.
    - id: s-6103-08
      speaker: Cormac
      english: The instructions were written by someone who left two years ago.
      korean: 절차 문서는 2년 전에 퇴사한 사람이 쓴 거였고요.
    - id: s-6103-09
      speaker: Seth
      english: I also wasted twenty minutes trying to fix it before I told anybody.
      korean: 저도 누구한테 알리기 전에 혼자 고쳐 보려다가 20분을 허비했어요.
    - id: s-6103-10
      speaker: Seth
      english: In hindsight, I should have raised the alarm right away.
      korean: 지나고 보니 바로 비상 상황을 알렸어야 했어요.
      notes:
        - phrase: In hindsight
          meaning: 지나고 보니
          explanation: 그때는 몰랐다는 뜻이 담겨서 should have와 잘 어울려요.
    - id: s-6103-11
      speaker: Anjali
      english: If you were afraid to speak up, that's partly on me.
      korean: 말 꺼내기가 무서웠다면 그건 제 책임도 있어요.
      notes:
        - phrase: on me
          meaning: 내 책임인
          explanation: 계산할 때는 '내가 낸다', 잘못을 두고는 '내 탓이다'라는 뜻이에요.
    - id: s-6103-12
      speaker: Anjali
      english: What would keep the next person from making the same mistake?
      korean: 다음 사람이 같은 실수를 안 하게 하려면 뭐가 필요할까요?
    - id: s-6103-13
      speaker: Cormac
      english: Deleting anything in production ought to require a second person's approval.
      korean: 운영 환경에서 뭘 삭제하려면 다른 한 사람의 승인을 받게 해야 해요.
    - id: s-6103-14
      speaker: Seth
      english: And we could rehearse a full recovery once a month, against the clock.
      korean: 그리고 한 달에 한 번 시간을 재면서 전체 복구를 연습할 수도 있고요.
    - id: s-6103-15
      speaker: Anjali
      english: Good, and I'd like you to lead that, since you now know it best.
      korean: 좋아요, 이제 제일 잘 아는 분이니 그건 세스 씨가 맡아 줬으면 해요.
    - id: s-6103-16
      speaker: Seth
      english: I'll have new instructions ready for review by the end of the week.
      korean: 이번 주 안으로 새 절차 문서를 검토하실 수 있게 준비할게요.

- id: d-6104
  level: B2
  topic: Technology
  title: Waiting for the second version
  voices: { Thea: female, Rashid: male }
  sentences:
    - id: s-6104-00
      speaker: Thea
      english: I'm surprised you haven't ordered those smart glasses everyone's raving about.
      korean: 다들 극찬하는 그 스마트 안경을 네가 아직 주문 안 했다니 의외다.
    - id: s-6104-01
      speaker: Rashid
      english: I've been burned too many times by first-generation gadgets.
      korean: 1세대 기기에 너무 여러 번 데었거든.
      notes:
        - phrase: been burned
          meaning: 데었다
          explanation: 우리말처럼 믿었다가 손해 본 경험을 화상에 빗대어 말해요.
    - id: s-6104-02
      speaker: Thea
      english: This from the man who once camped outside a store for a phone?
      korean: 폰 사겠다고 매장 앞에서 밤새운 사람이 할 소리야?
    - id: s-6104-03
      speaker: Rashid
      english: These days I let other people pay while the company works out the kinks.
      korean: 요즘은 회사가 자잘한 문제를 잡는 동안에는 돈은 남들이 내게 둬.
      notes:
        - phrase: works out the kinks
          meaning: 초기 결함을 바로잡다
          explanation: kink는 줄이 꼬인 부분이에요. 새 제품이나 계획의 잔고장에 써요.

- id: d-6105
  level: B2
  topic: Technology
  title: The email was a test
  voices: { Gloria: female, Analyst: male }
  sentences:
    - id: s-6105-00
      speaker: Gloria
      english: I've been told to see you about an email I clicked on yesterday.
      korean: 어제 제가 클릭한 이메일 때문에 찾아뵈라는 얘기를 들었어요.
    - id: s-6105-01
      speaker: Analyst
      english: That was a fake one we sent out to see who'd take the bait.
      korean: 누가 미끼를 무는지 보려고 저희가 보낸 가짜 메일이었어요.
      notes:
        - phrase: take the bait
          meaning: 미끼를 물다
          explanation: 속임수나 도발에 상대가 의도한 대로 반응한다는 뜻이에요.
    - id: s-6105-02
      speaker: Gloria
      english: It promised a holiday bonus, which strikes me as a rather cruel trick.
      korean: 명절 보너스를 준다는 내용이던데, 좀 잔인한 속임수 같네요.
      notes:
        - phrase: strikes me as
          meaning: 내게 ~라는 인상을 주다
          explanation: 단정하지 않고 내 느낌으로 말해서 비판이 조금 부드러워져요.
    - id: s-6105-03
      speaker: Analyst
      english: You're not the first to say so, but real attackers won't spare your feelings.
      korean: 그런 말씀 하신 분이 처음은 아니지만 진짜 공격자는 기분을 봐주지 않아요.
    - id: s-6105-04
      speaker: Gloria
      english: I always assumed I'd recognize a scam by the terrible spelling.
      korean: 사기 메일은 엉망인 맞춤법으로 알아볼 수 있을 거라고 늘 생각했어요.
    - id: s-6105-05
      speaker: Analyst
      english: That used to work, but nowadays they're often better written than ours.
      spoken: That yoost to work, but nowadays they're often better written than ours.
      korean: 예전엔 통했지만 요즘은 저희 메일보다 잘 쓴 경우도 많아요.
    - id: s-6105-06
      speaker: Gloria
      english: So what should have tipped me off in this case?
      korean: 그럼 이번에는 뭘 보고 눈치챘어야 하나요?
      notes:
        - phrase: tipped me off
          meaning: 눈치채게 했다
          explanation: 사람이 귀띔할 때도, 어떤 단서가 낌새를 줄 때도 써요.
    - id: s-6105-07
      speaker: Analyst
      english: The biggest red flag was that it gave you only an hour to respond.
      korean: 가장 큰 위험 신호는 답할 시간을 한 시간밖에 안 줬다는 거예요.
      notes:
        - phrase: red flag
          meaning: 위험 신호
          explanation: 뭔가 잘못됐음을 알리는 징후예요. 계약이나 연애 이야기에도 자주 나와요.
    - id: s-6105-08
      speaker: Analyst
      english: Whenever a message rushes you, check with the sender some other way.
      korean: 메시지가 재촉할 때는 언제나 다른 경로로 보낸 사람에게 확인하세요.
    - id: s-6105-09
      speaker: Gloria
      english: Understood, but is this going to end up on my record?
      korean: 알겠어요, 그런데 이게 제 인사 기록에 남게 되나요?
    - id: s-6105-10
      speaker: Analyst
      english: Not at all, and I'll pass along your point about the bonus.
      korean: 전혀요, 그리고 보너스에 대해 하신 말씀은 전달할게요.

- id: d-6106
  level: B2
  topic: Technology
  title: A wedding toast written by AI
  voices: { Dermot: male, Yuna: female }
  sentences:
    - id: s-6106-00
      speaker: Dermot
      english: Be honest, what did you think of my toast for Sam's wedding?
      korean: 솔직히 말해 봐, 샘 결혼식에서 할 내 축사 어땠어?
    - id: s-6106-01
      speaker: Yuna
      english: It's very polished, but it could be about practically any couple on earth.
      korean: 아주 매끄럽긴 한데 세상 어느 커플 얘기라고 해도 되겠어.
      notes:
        - phrase: polished
          meaning: 매끄럽게 다듬어진
          explanation: 글이나 발표의 완성도를 칭찬하는 말인데, but이 따르면 개성이 없다는 뜻이 되기도 해요.
    - id: s-6106-02
      speaker: Dermot
      english: I may have had a little help from a chatbot.
      korean: 챗봇 도움을 살짝 받았을 수도 있고.
      notes:
        - phrase: I may have had
          meaning: 받았을지도 모르지
          explanation: 자기가 뻔히 아는 일에 may have를 쓰면 멋쩍게 시인하는 말투가 돼요.
    - id: s-6106-03
      speaker: Yuna
      english: I figured, since you've never said the word tapestry in your life.
      korean: 그럴 줄 알았어, 넌 평생 태피스트리라는 단어를 써 본 적이 없잖아.
    - id: s-6106-04
      speaker: Dermot
      english: I freeze up in front of a blank page, and he deserves something good.
      korean: 난 백지 앞에서는 얼어붙는데, 걔한테는 좋은 걸 해 줘야 하잖아.
    - id: s-6106-05
      speaker: Yuna
      english: He'd take something clumsy from you over something perfect from a machine.
      korean: 걔는 기계가 쓴 완벽한 글보다 네가 쓴 서툰 글을 택할걸.
    - id: s-6106-06
      speaker: Dermot
      english: There was that time he drove all night to fix my flat tire.
      korean: 걔가 내 펑크 난 타이어 고쳐 주려고 밤새 운전해 온 적이 있긴 해.
    - id: s-6106-07
      speaker: Yuna
      english: Start with that, and only use the chatbot to trim it down afterward.
      korean: 그 얘기로 시작하고, 챗봇은 나중에 분량 줄이는 데만 써.
      notes:
        - phrase: trim it down
          meaning: 다듬어 줄이다
          explanation: 핵심은 두고 군더더기만 쳐 낸다는 느낌이에요.

- id: d-6107
  level: B2
  topic: Technology
  title: Six hours to save five minutes
  voices: { Noemi: female, Baxter: male }
  sentences:
    - id: s-6107-00
      speaker: Noemi
      english: Did you seriously spend all Saturday automating a task that takes five minutes?
      korean: 5분이면 되는 일을 자동화하느라 진짜로 토요일을 다 쓴 거야?
    - id: s-6107-01
      speaker: Baxter
      english: Yes, but the script will pay for itself in the long run.
      korean: 응, 그래도 길게 보면 이 스크립트가 본전을 뽑을 거야.
      notes:
        - phrase: pay for itself
          meaning: 본전을 뽑다
          explanation: 들인 돈이나 시간만큼 나중에 아껴 준다는 뜻으로, 물건이 주어예요.
    - id: s-6107-02
      speaker: Noemi
      english: How often do you actually have to rename those files?
      korean: 그 파일 이름 바꾸는 걸 실제로 얼마나 자주 해야 하는데?
    - id: s-6107-03
      speaker: Baxter
      english: Once a year, and I'd rather you didn't do the math.
      korean: 1년에 한 번, 그리고 계산은 안 해 줬으면 좋겠어.
      notes:
        - phrase: I'd rather you didn't
          meaning: 안 했으면 좋겠어
          explanation: would rather 뒤에 다른 주어가 오면 현재 일이어도 과거형을 써요.

- id: d-6108
  level: B2
  topic: Technology
  title: Too hard to cancel
  voices: { Designer: female, Manager: male }
  sentences:
    - id: s-6108-00
      speaker: Manager
      english: Could we tuck the cancel button away somewhere a little less obvious?
      korean: 해지 버튼을 좀 덜 눈에 띄는 곳에 넣어 둘 수 있을까요?
    - id: s-6108-01
      speaker: Designer
      english: It's already three screens deep, in gray text on a gray background.
      korean: 이미 세 화면 안쪽에, 회색 바탕에 회색 글씨로 있는데요.
    - id: s-6108-02
      speaker: Manager
      english: I know, but every extra step keeps another two percent of subscribers.
      korean: 알아요, 하지만 단계를 하나 늘릴 때마다 구독자 2퍼센트가 더 남아요.
    - id: s-6108-03
      speaker: Designer
      english: Those people aren't staying because they like us, they're just giving up.
      korean: 그분들은 우리가 좋아서 남는 게 아니라 그냥 포기하는 거예요.
    - id: s-6108-04
      speaker: Manager
      english: Be that as it may, I have a target to hit this quarter.
      korean: 그렇다 하더라도 저는 이번 분기에 달성해야 할 목표가 있어요.
      notes:
        - phrase: Be that as it may
          meaning: 그렇다 하더라도
          explanation: 상대 말이 맞아도 내 결론은 같다고 할 때 쓰는 격식 있는 표현이에요.
    - id: s-6108-05
      speaker: Designer
      english: It's bound to backfire, and half our one-star reviews already mention it.
      korean: 분명 역효과가 날 거고, 별 한 개 후기의 절반이 벌써 그 얘기예요.
      notes:
        - phrase: bound to backfire
          meaning: 역효과가 날 게 뻔한
          explanation: be bound to는 거의 확실한 예측이고, backfire는 계획이 도리어 해가 된다는 뜻이에요.
    - id: s-6108-06
      speaker: Manager
      english: I'm open to alternatives, provided they don't cost us any revenue.
      korean: 매출에 손해만 없다면 대안은 얼마든지 들을게요.
      notes:
        - phrase: provided
          meaning: ~라는 조건이라면
          explanation: if보다 조건을 분명하게 못 박는 말이에요. 뒤의 that은 흔히 생략해요.
    - id: s-6108-07
      speaker: Designer
      english: Most people who leave say they're simply too busy at the moment.
      korean: 떠나는 분들 대부분은 그냥 요즘 너무 바쁘다고 해요.
    - id: s-6108-08
      speaker: Designer
      english: What if we made canceling easy but offered a three-month pause beside it?
      korean: 해지는 쉽게 하되 그 옆에 3개월 일시 정지를 제안하면 어떨까요?
    - id: s-6108-09
      speaker: Manager
      english: I'm not entirely sold, but I suppose we could test it on a small group.
      korean: 완전히 설득된 건 아니지만 소수 집단에 시험해 볼 수는 있겠네요.
      notes:
        - phrase: not entirely sold
          meaning: 완전히 납득하지는 못한
          explanation: 아이디어에 설득된 상태를 sold라고 해요. 대상은 on 뒤에 붙여요.
    - id: s-6108-10
      speaker: Designer
      english: Give me six weeks, and let's count how many come back as well.
      korean: 6주만 주세요, 그리고 몇 명이 돌아오는지도 같이 세어 봐요.

- id: d-6109
  level: B2
  topic: Technology
  title: Locked into one brand
  voices: { Sunil: male, Maeve: female }
  sentences:
    - id: s-6109-00
      speaker: Sunil
      english: I'm tempted to switch phone brands, but I'm not sure I can face it.
      korean: 폰 브랜드를 바꾸고 싶긴 한데 엄두가 날지 모르겠어.
      notes:
        - phrase: I'm tempted to
          meaning: ~하고 싶은 마음이 든다
          explanation: 끌리지만 아직 망설이고 있다는 점이 want to와 달라요.
    - id: s-6109-01
      speaker: Maeve
      english: How hard can it be, when they all do more or less the same thing?
      korean: 다 거기서 거기인데 어려워 봤자 얼마나 어렵겠어?
    - id: s-6109-02
      speaker: Sunil
      english: My watch wouldn't be compatible, and I'd have to buy all my apps again.
      korean: 시계가 호환이 안 될 거고 앱도 전부 다시 사야 해.
      notes:
        - phrase: compatible
          meaning: 호환되는
          explanation: 대상은 with로 이어요. 사람 사이에 쓰면 성격이 잘 맞는다는 뜻이에요.
    - id: s-6109-03
      speaker: Sunil
      english: On top of that, twelve years of family albums are tied to my account.
      korean: 게다가 12년 치 가족 앨범이 내 계정에 묶여 있어.
    - id: s-6109-04
      speaker: Maeve
      english: That's by design, you know, since the harder leaving is, the more they can charge.
      korean: 그거 일부러 그런 거야, 떠나기 어려울수록 값을 더 받을 수 있으니까.
      notes:
        - phrase: by design
          meaning: 의도적으로
          explanation: 우연이 아니라 처음부터 그렇게 계획했다는 뜻이에요.
    - id: s-6109-05
      speaker: Sunil
      english: To give them credit, everything does work together beautifully.
      korean: 인정할 건 인정하자면, 전부 서로 기가 막히게 연동되긴 해.
    - id: s-6109-06
      speaker: Maeve
      english: Then stay, but keep a copy of those photos somewhere neutral.
      korean: 그럼 계속 써, 대신 그 사진들은 브랜드와 상관없는 곳에 사본을 둬.
    - id: s-6109-07
      speaker: Sunil
      english: Good idea, that way I'd at least be staying by choice.
      korean: 좋은 생각이야, 그러면 적어도 내 선택으로 남는 게 되겠네.

- id: d-6110
  level: B2
  topic: Technology
  title: The demo that worked this morning
  voices: { Founder: male, Investor: female }
  sentences:
    - id: s-6110-00
      speaker: Founder
      english: Bear with me. The robot was folding towels flawlessly an hour ago.
      korean: 잠시만 양해해 주세요, 한 시간 전만 해도 로봇이 수건을 완벽하게 갰거든요.
      notes:
        - phrase: Bear with me
          meaning: 잠시만 양해해 주세요
          explanation: 문제를 해결하는 동안 참고 기다려 달라는 정중한 말이에요.
    - id: s-6110-01
      speaker: Investor
      english: While it restarts, tell me how often it fails outside the lab.
      korean: 다시 켜지는 동안 실험실 밖에서는 얼마나 자주 실패하는지 말씀해 주세요.
    - id: s-6110-02
      speaker: Founder
      english: Roughly one time in five, usually when unfamiliar lighting throws it off.
      korean: 대략 다섯 번에 한 번이고, 주로 낯선 조명 때문에 헷갈릴 때예요.
      notes:
        - phrase: throws it off
          meaning: 헷갈리게 하다
          explanation: 예상 못 한 요인이 판단이나 리듬을 흐트러뜨릴 때 써요.
    - id: s-6110-03
      speaker: Investor
      english: I appreciate the straight answer. Come back when it's one in fifty.
      korean: 솔직한 답변 고맙습니다. 쉰 번에 한 번이 되면 다시 오세요.

- id: d-6111
  level: B2
  topic: Technology
  title: What happens to Mom's accounts?
  voices: { Celeste: female, Warren: male }
  sentences:
    - id: s-6111-00
      speaker: Celeste
      english: I got a reminder this morning to wish Mom a happy birthday.
      korean: 오늘 아침에 엄마 생일을 축하해 주라는 알림이 왔어.
    - id: s-6111-01
      speaker: Warren
      english: So did I, and it caught me completely off guard on the train.
      korean: 나도 받았어, 기차에서 전혀 예상 못 하고 있다가 당황했어.
      notes:
        - phrase: off guard
          meaning: 무방비 상태로
          explanation: catch someone off guard는 마음의 준비가 안 된 사람을 놀라게 한다는 뜻이에요.
    - id: s-6111-02
      speaker: Celeste
      english: It's been eight months, so maybe it's time we dealt with her accounts.
      korean: 여덟 달이 됐으니 이제 엄마 계정들을 정리할 때가 된 것 같아.
      notes:
        - phrase: it's time we dealt with
          meaning: 이제 ~을 처리할 때다
          explanation: it's time 뒤에 과거형을 쓰면 진작 했어야 한다는 느낌이 담겨요.
    - id: s-6111-03
      speaker: Warren
      english: I've been putting it off because deleting them feels like losing her twice.
      korean: 지우면 엄마를 두 번 잃는 것 같아서 계속 미뤄 왔어.
    - id: s-6111-04
      speaker: Celeste
      english: We wouldn't have to delete the profile, since it can be turned into a memorial page.
      korean: 추모 페이지로 바꿀 수 있으니까 프로필을 지울 필요는 없어.
    - id: s-6111-05
      speaker: Celeste
      english: The reminders would stop, but her friends could still leave messages.
      korean: 알림은 멈추고 엄마 친구분들은 계속 글을 남기실 수 있어.
    - id: s-6111-06
      speaker: Warren
      english: I could live with that, but what about all the photos on her tablet?
      korean: 그 정도면 받아들일 수 있는데, 태블릿에 있는 사진들은 다 어떡해?
      notes:
        - phrase: live with that
          meaning: 그 정도는 받아들이다
          explanation: 썩 내키지는 않아도 감수할 만하다는 뜻이에요.
    - id: s-6111-07
      speaker: Warren
      english: I've tried every code I can think of, and I don't dare try again.
      korean: 생각나는 번호는 다 눌러 봤고, 겁나서 더는 못 해 보겠어.
    - id: s-6111-08
      speaker: Celeste
      english: Apparently she named me as the person who could request access.
      korean: 알고 보니 엄마가 접근 권한을 요청할 수 있는 사람으로 나를 지정해 두셨더라.
      notes:
        - phrase: Apparently
          meaning: 알고 보니, 듣자 하니
          explanation: 직접 본 게 아니라 나중에 전해 들어 알게 된 일임을 나타내요.
    - id: s-6111-09
      speaker: Warren
      english: Mom did that, the same woman who used to print out her emails?
      spoken: Mom did that, the same woman who yoost to print out her emails?
      korean: 이메일을 종이로 뽑아 보시던 그 엄마가 그걸 하셨다고?
    - id: s-6111-10
      speaker: Celeste
      english: One of the nurses must have helped her set it up.
      korean: 간호사 한 분이 설정을 도와 드렸나 봐.
    - id: s-6111-11
      speaker: Warren
      english: Would that let us see her private messages as well?
      korean: 그러면 엄마의 개인 메시지도 볼 수 있게 되는 거야?
    - id: s-6111-12
      speaker: Celeste
      english: It might, though reading them doesn't sit right with me.
      korean: 그럴 수도 있는데, 그걸 읽는 건 마음에 걸려.
      notes:
        - phrase: doesn't sit right with me
          meaning: 마음에 걸리다
          explanation: 딱 잘라 잘못이라고는 못 해도 옳지 않게 느껴질 때 써요.
    - id: s-6111-13
      speaker: Warren
      english: Me neither, so let's save the photos and leave the rest alone.
      korean: 나도 그래, 그러니까 사진만 저장하고 나머지는 그대로 두자.
    - id: s-6111-14
      speaker: Celeste
      english: I'll send in the request tonight, but I don't want to go through them by myself.
      korean: 신청은 오늘 밤에 할 건데 사진을 혼자 보고 싶지는 않아.
    - id: s-6111-15
      speaker: Warren
      english: You won't have to, because I'll drive up as soon as it's approved.
      korean: 혼자 안 봐도 돼, 승인 나는 대로 내가 차 몰고 올라갈게.
    - id: s-6111-16
      speaker: Celeste
      english: Bring the kids, since she probably took a thousand pictures of them.
      korean: 애들도 데려와, 엄마가 애들 사진을 천 장은 찍으셨을 테니까.

- id: d-6112
  level: B2
  topic: Technology
  title: Can you hear the difference?
  voices: { Alistair: male, Rina: female }
  sentences:
    - id: s-6112-00
      speaker: Alistair
      english: This cable cost two hundred dollars, but the difference is night and day.
      korean: 이 케이블이 200달러짜리인데 소리가 하늘과 땅 차이야.
      notes:
        - phrase: night and day
          meaning: 천지 차이
          explanation: 전후의 차이가 누가 봐도 뚜렷하다고 할 때 써요.
    - id: s-6112-01
      speaker: Rina
      english: Would you say it sounds especially good right now?
      korean: 지금 소리가 특히 좋은 것 같아?
    - id: s-6112-02
      speaker: Alistair
      english: Absolutely, you can practically hear the singer breathing between the lines.
      korean: 그럼, 소절 사이에 가수 숨소리까지 들릴 정도잖아.
    - id: s-6112-03
      speaker: Rina
      english: I hate to break it to you, but I swapped it for the old one on Monday.
      korean: 이런 말 하긴 미안한데 내가 월요일에 예전 걸로 바꿔 놨어.
      notes:
        - phrase: break it to you
          meaning: 안 좋은 소식을 전하다
          explanation: break the news에서 온 말로, it은 상대가 듣고 실망할 사실을 가리켜요.

- id: d-6113
  level: B2
  topic: Technology
  title: Your camera faces my yard
  voices: { Mrs. Quinn: female, Tariq: male }
  sentences:
    - id: s-6113-00
      speaker: Mrs. Quinn
      english: This is a bit awkward, but I wanted a word about your new security camera.
      korean: 좀 껄끄러운 얘기지만 새로 다신 보안 카메라 때문에 드릴 말씀이 있어요.
      notes:
        - phrase: wanted a word
          meaning: 잠깐 할 얘기가 있었다
          explanation: a word는 짧은 대화를 뜻하고, 조심스러운 용건을 꺼낼 때 자주 써요.
    - id: s-6113-01
      speaker: Tariq
      english: Of course, we put it up after our car was broken into.
      korean: 그럼요, 저희 차가 털린 뒤에 단 거예요.
    - id: s-6113-02
      speaker: Mrs. Quinn
      english: I don't blame you, but it lights up whenever I step onto my patio.
      korean: 그러실 만해요, 그런데 제가 테라스에 나갈 때마다 불이 들어와요.
      notes:
        - phrase: I don't blame you
          meaning: 그럴 만해요
          explanation: 탓하지 않는다는 뜻을 넘어 나라도 그랬겠다는 공감을 나타내요.
    - id: s-6113-03
      speaker: Tariq
      english: I can assure you that nobody's sitting around watching the footage.
      korean: 앉아서 그 영상을 들여다보는 사람은 없다고 장담할 수 있어요.
      notes:
        - phrase: footage
          meaning: 촬영된 영상
          explanation: 셀 수 없는 명사라 a를 붙이거나 복수로 쓰지 않아요.
    - id: s-6113-04
      speaker: Mrs. Quinn
      english: Maybe not, but it records sound, and that's where I take calls from my doctor.
      korean: 그렇겠지만 소리도 녹음되고, 거기가 제가 의사 전화를 받는 곳이거든요.
    - id: s-6113-05
      speaker: Tariq
      english: It honestly never occurred to me that the microphone could reach that far.
      korean: 마이크가 그렇게 멀리까지 잡을 거라고는 정말 생각도 못 했어요.
      notes:
        - phrase: never occurred to me
          meaning: 생각도 못 했다
          explanation: 생각이 주어가 되어 내게 떠오르지 않았다고 말하는 구조예요.
    - id: s-6113-06
      speaker: Mrs. Quinn
      english: I'm not asking you to take it down, just to leave me out of it.
      korean: 떼어 달라는 게 아니라 저만 안 나오게 해 달라는 거예요.
    - id: s-6113-07
      speaker: Tariq
      english: I can turn off the audio and black out your side of the picture.
      korean: 소리는 끄고 화면에서 그 댁 쪽은 까맣게 가릴 수 있어요.
    - id: s-6113-08
      speaker: Mrs. Quinn
      english: No offense, but how would I know it had stayed that way?
      korean: 기분 나쁘게 듣지는 마세요. 그런데 계속 그 상태인지 제가 어떻게 알겠어요?
    - id: s-6113-09
      speaker: Tariq
      english: Fair enough, I'll move it to the other corner so it physically can't see you.
      korean: 맞는 말씀이네요, 아예 그쪽이 안 보이게 반대편 모서리로 옮길게요.
    - id: s-6113-10
      speaker: Mrs. Quinn
      english: That would put my mind at ease, and you're welcome to borrow my ladder.
      korean: 그러면 마음이 놓이겠어요. 사다리는 저희 걸 얼마든지 빌려 가세요.

- id: d-6114
  level: B2
  topic: Technology
  title: A bad score for a good night
  voices: { Kwame: male, Liesel: female }
  sentences:
    - id: s-6114-00
      speaker: Kwame
      english: I woke up feeling great, until my ring informed me that I'd slept terribly.
      korean: 개운하게 일어났는데 반지가 내가 잠을 엉망으로 잤다고 알려 주더라.
    - id: s-6114-01
      speaker: Liesel
      english: And you're taking its word over your own body's?
      korean: 그래서 네 몸보다 반지 말을 믿는 거야?
      notes:
        - phrase: taking its word
          meaning: 그 말을 그대로 믿는
          explanation: take someone's word는 확인 없이 믿는다는 뜻이고, over 뒤에는 덜 믿는 쪽이 와요.
    - id: s-6114-02
      speaker: Kwame
      english: Well, now that I've seen the number, I do feel sort of exhausted.
      korean: 글쎄, 숫자를 보고 나니까 진짜 좀 기진맥진한 것 같아.
      notes:
        - phrase: now that
          meaning: 이제 ~하고 나니
          explanation: 새로 생긴 상황이 이유가 될 때 문장 앞에 써요.
    - id: s-6114-03
      speaker: Liesel
      english: Those things only estimate your sleep, so take it with a grain of salt.
      korean: 그런 기기는 수면을 추정할 뿐이니까 적당히 걸러서 봐.
      notes:
        - phrase: with a grain of salt
          meaning: 곧이곧대로 믿지 않고
          explanation: 완전히 무시하지는 말되 의심을 품고 들으라는 뜻이에요.
    - id: s-6114-04
      speaker: Kwame
      english: Lately I've been lying awake worrying about what my score will be.
      korean: 요즘은 점수가 몇 점 나올지 걱정하느라 뜬눈으로 누워 있어.
    - id: s-6114-05
      speaker: Liesel
      english: Doesn't that kind of defeat the purpose of wearing it?
      korean: 그러면 그걸 끼는 의미가 없어지는 거 아냐?
      notes:
        - phrase: defeat the purpose
          meaning: 본래 취지를 무색하게 하다
          explanation: 수단이 도리어 목적을 망칠 때 쓰는 표현이에요.
    - id: s-6114-06
      speaker: Kwame
      english: I suppose I could leave it in a drawer for a week and see.
      korean: 일주일쯤 서랍에 넣어 두고 지켜볼 수는 있겠지.
    - id: s-6114-07
      speaker: Liesel
      english: Do that, and just ask yourself each morning whether you're tired.
      korean: 그렇게 해, 그리고 아침마다 피곤한지 그냥 스스로한테 물어봐.

- id: d-6115
  level: B2
  topic: Technology
  title: Retiring as the family help desk
  voices: { Uncle Ray: male, Jisu: female }
  sentences:
    - id: s-6115-00
      speaker: Uncle Ray
      english: Since you're here anyway, would you mind taking a quick look at my printer?
      korean: 어차피 온 김에 내 프린터 좀 잠깐 봐 주겠니?
    - id: s-6115-01
      speaker: Jisu
      english: Last time a quick look took three hours, and I missed dessert altogether.
      korean: 지난번엔 잠깐 본다는 게 세 시간 걸려서 디저트를 아예 못 먹었어요.
    - id: s-6115-02
      speaker: Uncle Ray
      english: But you work in software, so this should be right up your alley.
      korean: 그래도 소프트웨어 일을 하니까 이건 딱 네 전문 분야잖니.
      notes:
        - phrase: right up your alley
          meaning: 딱 네 분야인
          explanation: 그 사람의 능력이나 취향에 꼭 맞는다는 뜻이에요.
    - id: s-6115-03
      speaker: Jisu
      english: I'm off duty today, but call me Tuesday and I'll talk you through it.
      korean: 오늘은 쉬는 날이니까 화요일에 전화 주시면 말로 하나씩 알려 드릴게요.

- id: d-6116
  level: B2
  topic: Technology
  title: Rewrite it or live with it?
  voices: { Engineer: male, Director: female }
  sentences:
    - id: s-6116-00
      speaker: Engineer
      english: Our booking system is twenty years old, and it's held together with duct tape.
      korean: 우리 예약 시스템은 20년 됐고 땜질로 겨우 버티고 있어요.
      notes:
        - phrase: held together with duct tape
          meaning: 임시방편으로 겨우 버티는
          explanation: 강력 테이프로 붙여 놓은 것처럼 제대로 고치지 않고 유지한다는 비유예요.
    - id: s-6116-01
      speaker: Engineer
      english: I'd like to throw it out and rebuild the whole thing from the ground up.
      korean: 다 버리고 전체를 바닥부터 다시 만들고 싶어요.
    - id: s-6116-02
      speaker: Director
      english: It may be ugly, but it handles ten thousand bookings a day without complaint.
      korean: 보기엔 흉해도 하루에 예약 만 건을 탈 없이 처리하잖아요.
    - id: s-6116-03
      speaker: Engineer
      english: True, but a change that should take a day now takes us a month.
      korean: 맞아요, 하지만 하루면 될 수정에 지금은 한 달이 걸려요.
    - id: s-6116-04
      speaker: Director
      english: How long would a rewrite take, as a ballpark figure?
      korean: 다시 만들면 대략 얼마나 걸릴까요?
      notes:
        - phrase: a ballpark figure
          meaning: 어림잡은 수치
          explanation: 정확하지 않아도 되니 대강의 범위를 달라고 할 때 써요.
    - id: s-6116-05
      speaker: Engineer
      english: Nine months, assuming we don't run into any major surprises.
      korean: 큰 돌발 변수가 없다고 치면 아홉 달이요.
    - id: s-6116-06
      speaker: Director
      english: I was told the same thing at my last company, and it took three years.
      korean: 전 회사에서도 똑같은 말을 들었는데 3년이 걸렸어요.
    - id: s-6116-07
      speaker: Director
      english: A lot of that strange code is there because something once went wrong.
      korean: 그 이상한 코드 상당수는 예전에 뭔가 잘못된 적이 있어서 들어간 거예요.
    - id: s-6116-08
      speaker: Engineer
      english: I take your point, but only one person still understands how it works.
      korean: 무슨 말씀인지 알지만 작동 방식을 아는 사람이 이제 한 명뿐이에요.
      notes:
        - phrase: I take your point
          meaning: 무슨 말씀인지 알겠어요
          explanation: 상대 논거가 타당하다고 인정한 뒤 반론으로 넘어갈 때 써요.
    - id: s-6116-09
      speaker: Engineer
      english: And Doris has started leaving cruise brochures on her desk.
      korean: 그리고 도리스 씨가 책상에 크루즈 여행 안내서를 두기 시작했어요.
    - id: s-6116-10
      speaker: Director
      english: Now that is the first argument that genuinely keeps me up at night.
      korean: 이제야 정말 밤잠을 설치게 하는 이유가 나왔네요.
      notes:
        - phrase: keeps me up at night
          meaning: 밤잠을 설치게 하다
          explanation: 실제 불면보다는 가장 큰 걱정거리라는 뜻으로 업무에서 자주 써요.
    - id: s-6116-11
      speaker: Director
      english: Is there any middle ground between doing nothing and replacing everything?
      korean: 아무것도 안 하는 것과 전부 바꾸는 것 사이에 절충안은 없나요?
      notes:
        - phrase: middle ground
          meaning: 절충점
          explanation: 양극단 사이에서 양쪽이 받아들일 만한 지점이에요. find와도 잘 어울려요.
    - id: s-6116-12
      speaker: Engineer
      english: We could replace it piece by piece and run both versions in parallel.
      korean: 한 부분씩 교체하면서 두 버전을 병행해 돌릴 수 있어요.
    - id: s-6116-13
      speaker: Engineer
      english: It'd be slower overall, but we could roll back at any point.
      korean: 전체적으로는 더 느리겠지만 언제든 되돌릴 수 있어요.
      notes:
        - phrase: roll back
          meaning: 이전 상태로 되돌리다
          explanation: 업데이트나 정책을 취소할 때 써요. 새로 내놓는 것은 roll out이에요.
    - id: s-6116-14
      speaker: Director
      english: Which part would do the least damage if it went wrong?
      korean: 잘못돼도 피해가 가장 적을 부분이 어디인가요?
    - id: s-6116-15
      speaker: Engineer
      english: Probably the confirmation emails, since no money changes hands there.
      korean: 아마 확인 메일이요, 거기서는 돈이 오가지 않으니까요.
      notes:
        - phrase: changes hands
          meaning: 주인이 바뀌다
          explanation: 돈이나 소유권이 넘어간다는 뜻으로, 넘어가는 것이 주어예요.
    - id: s-6116-16
      speaker: Director
      english: Start there, and have Doris explain everything to you as you go.
      korean: 거기서 시작하고, 진행하면서 도리스 씨한테 전부 설명을 들으세요.

- id: d-6117
  level: B2
  topic: Technology
  title: The sunset that never happened
  voices: { Paloma: female, Henrik: male }
  sentences:
    - id: s-6117-00
      speaker: Paloma
      english: That's a stunning shot, but wasn't it pouring the whole time we were there?
      korean: 사진 정말 멋진데, 우리 거기 있는 내내 비가 쏟아지지 않았어?
    - id: s-6117-01
      speaker: Henrik
      english: I touched it up a little, and the phone offered to replace the sky.
      korean: 살짝 보정했는데 폰이 하늘을 바꿔 주겠다고 하더라고.
      notes:
        - phrase: touched it up
          meaning: 살짝 보정했다
          explanation: 사진이나 화장, 페인트를 조금 손볼 때 써요.
    - id: s-6117-02
      speaker: Paloma
      english: You've also erased about thirty tourists and, unless I'm mistaken, my brother.
      korean: 관광객도 서른 명쯤 지웠고, 내가 잘못 본 게 아니면 내 남동생도 지웠네.
      notes:
        - phrase: unless I'm mistaken
          meaning: 내가 틀린 게 아니라면
          explanation: 거의 확신하면서도 예의상 여지를 두는 말이에요.
    - id: s-6117-03
      speaker: Henrik
      english: Photographers have always edited their work, so where do you draw the line?
      korean: 사진가들은 늘 작품을 손봐 왔는데, 그럼 어디까지가 괜찮은 거야?
      notes:
        - phrase: draw the line
          meaning: 선을 긋다
          explanation: 허용할 것과 안 할 것의 경계를 정한다는 뜻이에요. 기준은 at 뒤에 말해요.
    - id: s-6117-04
      speaker: Paloma
      english: Somewhere between brightening what was there and inventing what wasn't.
      korean: 있던 걸 밝게 하는 것과 없던 걸 만들어 내는 것 사이 어딘가겠지.
    - id: s-6117-05
      speaker: Paloma
      english: Getting soaked was the best part, and in ten years we'll have forgotten it.
      korean: 흠뻑 젖은 게 제일 좋았는데 10년 뒤엔 그걸 잊어버렸을 거야.
    - id: s-6117-06
      speaker: Henrik
      english: I hadn't thought of it as editing the memory along with the picture.
      korean: 사진과 함께 기억까지 편집하는 거라고는 생각 못 했어.
    - id: s-6117-07
      speaker: Henrik
      english: I've still got the original, so that's the one I'll have printed.
      korean: 원본이 아직 있으니까 인화는 그걸로 맡길게.

- id: d-6118
  level: B2
  topic: Technology
  title: Trying to reach a human
  voices: { Caller: male, Assistant: female }
  sentences:
    - id: s-6118-00
      speaker: Assistant
      english: In a few words, please tell me what you're calling about today.
      korean: 오늘 어떤 일로 전화하셨는지 간단히 말씀해 주세요.
    - id: s-6118-01
      speaker: Caller
      english: I've been going around in circles for twenty minutes, so put me through to a person.
      korean: 20분째 같은 자리만 맴돌고 있으니까 사람한테 연결해 주세요.
      notes:
        - phrase: going around in circles
          meaning: 제자리만 맴도는
          explanation: 애를 쓰는데도 같은 지점으로 돌아와 진전이 없을 때 써요.
    - id: s-6118-02
      speaker: Assistant
      english: Did you know that most connection problems can be solved on our website?
      korean: 대부분의 연결 문제는 저희 웹사이트에서 해결하실 수 있다는 걸 아시나요?
    - id: s-6118-03
      speaker: Caller
      english: If I could get to your website, we wouldn't be having this conversation.
      korean: 웹사이트에 들어갈 수 있었으면 이런 대화를 하고 있지도 않겠죠.

- id: d-6119
  level: B2
  topic: Technology
  title: Every file at the clinic is locked
  voices: { Dentist: female, Consultant: male, Manager: male-2 }
  sentences:
    - id: s-6119-00
      speaker: Dentist
      english: All our patient files are encrypted, and they're demanding fifty thousand dollars.
      korean: 환자 파일이 전부 암호화됐고 5만 달러를 요구하고 있어요.
    - id: s-6119-01
      speaker: Manager
      english: We're losing money by the hour, so shouldn't we just bite the bullet and pay?
      korean: 시간마다 손해가 나는데 그냥 눈 딱 감고 내야 하지 않을까요?
      notes:
        - phrase: bite the bullet
          meaning: 눈 딱 감고 하다
          explanation: 피할 수 없는 괴로운 일을 각오하고 해치운다는 뜻이에요.
    - id: s-6119-02
      speaker: Consultant
      english: I'd strongly advise against it, since there's no guarantee you'd get anything back.
      korean: 뭐라도 돌려받는다는 보장이 없으니 그러지 마시길 강력히 권합니다.
      notes:
        - phrase: advise against
          meaning: 하지 말라고 권하다
          explanation: not 없이 against만으로 반대 권고가 돼요. 전문가가 자주 쓰는 말투예요.
    - id: s-6119-03
      speaker: Consultant
      english: First things first, has every computer been disconnected from the network?
      korean: 급한 것부터 하죠, 컴퓨터는 전부 네트워크에서 분리했나요?
    - id: s-6119-04
      speaker: Manager
      english: Yes, I pulled the cables as soon as the message appeared.
      korean: 네, 메시지가 뜨자마자 제가 선을 뽑았어요.
    - id: s-6119-05
      speaker: Dentist
      english: Unfortunately, the backup drive was plugged in, so they got that as well.
      korean: 안타깝게도 백업 드라이브가 꽂혀 있어서 그것도 당했어요.
    - id: s-6119-06
      speaker: Consultant
      english: Is there any copy at all that's kept outside the building?
      korean: 건물 밖에 보관하는 사본이 하나라도 있나요?
    - id: s-6119-07
      speaker: Manager
      english: It's a long shot, but last month's drive might still be in my safe at home.
      korean: 가능성은 낮지만 지난달 드라이브가 아직 저희 집 금고에 있을지도 몰라요.
      notes:
        - phrase: a long shot
          meaning: 가능성이 희박한 시도
          explanation: 될 것 같지는 않아도 해 볼 만한 방안을 꺼낼 때 써요.
    - id: s-6119-08
      speaker: Consultant
      english: If so, it may well have saved you, but don't connect it until I've rebuilt these machines.
      korean: 그렇다면 그게 병원을 살렸을 가능성이 큰데, 제가 컴퓨터를 다 새로 설치하기 전엔 연결하지 마세요.
      notes:
        - phrase: may well have
          meaning: 아마 ~했을 것이다
          explanation: may에 well을 더하면 가능성이 꽤 높다는 뜻이 돼요.
    - id: s-6119-09
      speaker: Dentist
      english: Do we have to tell our patients, even if we recover everything?
      korean: 전부 복구하더라도 환자들에게 알려야 하나요?
    - id: s-6119-10
      speaker: Consultant
      english: Most likely, because we have to assume their records were copied.
      korean: 기록이 복사됐다고 봐야 하니까 아마 그래야 할 겁니다.
    - id: s-6119-11
      speaker: Dentist
      english: Then I'll call the police and our lawyer, and I'll write the letter myself.
      korean: 그럼 경찰과 변호사에게 전화하고 안내문은 제가 직접 쓸게요.

- id: d-6120
  level: B2
  topic: Technology
  title: I thought I owned that movie
  voices: { Odell: male, Frances: female }
  sentences:
    - id: s-6120-00
      speaker: Odell
      english: A movie I bought three years ago has vanished from my online library.
      korean: 3년 전에 산 영화가 내 온라인 보관함에서 사라졌어.
    - id: s-6120-01
      speaker: Frances
      english: Strictly speaking, you never bought the movie, only a license to watch it.
      korean: 엄밀히 말하면 영화를 산 게 아니라 볼 수 있는 이용권만 산 거야.
      notes:
        - phrase: Strictly speaking
          meaning: 엄밀히 말하면
          explanation: 흔히 아는 것과 정확한 사실이 다를 때 앞에 붙여요.
    - id: s-6120-02
      speaker: Odell
      english: The button said buy, and it was right next to one that said rent.
      korean: 버튼에 '구매'라고 돼 있었고 바로 옆에 '대여' 버튼이 있었다고.
    - id: s-6120-03
      speaker: Frances
      english: I know, but it's buried in the fine print that they can withdraw it.
      korean: 알아, 그런데 회수할 수 있다는 내용이 약관 깨알 글씨 속에 묻혀 있어.
      notes:
        - phrase: the fine print
          meaning: 약관의 작은 글씨
          explanation: 눈에 안 띄게 적어 둔 불리한 세부 조건을 가리켜요.
    - id: s-6120-04
      speaker: Odell
      english: Imagine a bookstore letting itself into your house to take a novel back.
      korean: 서점이 소설책을 도로 가져가겠다고 네 집에 멋대로 들어온다고 생각해 봐.
    - id: s-6120-05
      speaker: Frances
      english: If you make enough of a fuss, they'll often give you store credit.
      korean: 어지간히 항의하면 적립금으로 돌려주는 경우가 많아.
    - id: s-6120-06
      speaker: Odell
      english: I'll do that, but it's the principle that bothers me, not the money.
      korean: 그렇게 할 거야, 근데 거슬리는 건 돈이 아니라 원칙의 문제야.
      notes:
        - phrase: it's the principle
          meaning: 원칙의 문제다
          explanation: 액수는 작아도 옳고 그름 때문에 그냥 못 넘어간다는 말이에요.
    - id: s-6120-07
      speaker: Odell
      english: From now on, anything I really love, I'm getting on disc.
      korean: 앞으로 정말 좋아하는 건 디스크로 살 거야.

- id: d-6121
  level: B2
  topic: Technology
  title: A fridge with a screen
  voices: { Salesman: male, Dolores: female }
  sentences:
    - id: s-6121-00
      speaker: Salesman
      english: This model has a camera inside, so you can check its contents from anywhere.
      korean: 이 모델은 안에 카메라가 있어서 어디서든 내용물을 확인하실 수 있어요.
    - id: s-6121-01
      speaker: Dolores
      english: Call me old-fashioned, but I've always found that opening the door works fine.
      korean: 구식이라고 하셔도 좋은데, 저는 늘 문을 열어 보는 걸로 충분했어요.
      notes:
        - phrase: Call me old-fashioned
          meaning: 구식이라고 해도 좋지만
          explanation: 유행과 다른 의견을 말하기 전에 미리 깔아 두는 말이에요.
    - id: s-6121-02
      speaker: Salesman
      english: It also plays music, suggests recipes, and receives regular software updates.
      spoken: It also plays music, suggests recipes, and receives regular software up-dates.
      korean: 음악도 틀고 요리법도 추천하고 소프트웨어 업데이트도 정기적으로 받습니다.
    - id: s-6121-03
      speaker: Dolores
      english: Show me one without the bells and whistles that'll just stay cold for twenty years.
      korean: 잡다한 기능 없이 20년 동안 냉장만 잘되는 걸로 보여 주세요.
      notes:
        - phrase: bells and whistles
          meaning: 없어도 되는 부가 기능
          explanation: 눈길은 끌지만 본래 용도에는 필요 없는 기능들을 말해요.

- id: d-6122
  level: B2
  topic: Technology
  title: The free tool everyone depends on
  voices: { Imogen: female, Taesung: male }
  sentences:
    - id: s-6122-00
      speaker: Imogen
      english: It's past midnight, so why are you answering bug reports from strangers?
      korean: 자정이 넘었는데 왜 모르는 사람들 버그 신고에 답하고 있어?
    - id: s-6122-01
      speaker: Taesung
      english: Remember that little open-source tool I wrote in college for fun?
      korean: 내가 대학 때 재미로 만든 그 작은 오픈 소스 도구 기억나?
    - id: s-6122-02
      speaker: Taesung
      english: It somehow took off, and now thousands of companies rely on it.
      korean: 그게 어쩌다 확 퍼져서 지금은 수천 개 회사가 거기 의존해.
      notes:
        - phrase: took off
          meaning: 갑자기 인기를 얻었다
          explanation: 비행기가 이륙하듯 제품이나 사업이 급성장할 때 써요.
    - id: s-6122-03
      speaker: Imogen
      english: Please tell me at least a few of them are paying you.
      korean: 그래도 그중 몇 군데는 돈을 내고 있겠지?
    - id: s-6122-04
      speaker: Taesung
      english: Not a cent, though one bank did give me a deadline this morning.
      korean: 한 푼도 안 내, 오늘 아침에 어느 은행이 마감 기한은 정해 주더라.
    - id: s-6122-05
      speaker: Imogen
      english: They've got some nerve, treating a volunteer like an employee.
      korean: 자원봉사자를 직원 부리듯 하다니 참 뻔뻔하다.
      notes:
        - phrase: got some nerve
          meaning: 참 뻔뻔하다
          explanation: 여기서 nerve는 용기가 아니라 염치없는 배짱을 뜻해요.
    - id: s-6122-06
      speaker: Taesung
      english: I'd walk away, but I'd feel responsible if something important broke.
      korean: 손 떼고 싶지만 중요한 게 고장 나면 책임감을 느낄 것 같아.
    - id: s-6122-07
      speaker: Imogen
      english: As long as you keep fixing it for free, they'll take you for granted.
      korean: 네가 계속 공짜로 고쳐 주는 한 그 사람들은 널 당연하게 여길 거야.
      notes:
        - phrase: take you for granted
          meaning: 너를 당연하게 여기다
          explanation: 늘 있어 주니까 고마움을 모른다는 뜻이에요.
    - id: s-6122-08
      speaker: Taesung
      english: I don't want to start charging the students who use it, though.
      korean: 그래도 그걸 쓰는 학생들한테 돈을 받기 시작하고 싶지는 않아.
    - id: s-6122-09
      speaker: Imogen
      english: Then keep the code free, and charge whoever wants to jump the line.
      korean: 그럼 코드는 무료로 두고 먼저 처리해 달라는 쪽에만 돈을 받아.
      notes:
        - phrase: jump the line
          meaning: 차례를 건너뛰다
          explanation: 새치기한다는 뜻으로, 미국에서는 cut in line도 많이 써요.
    - id: s-6122-10
      speaker: Taesung
      english: All right, I'll send the bank a quote in the morning instead of a fix.
      korean: 좋아, 아침에 은행에 수정본 대신 견적서를 보낼게.

- id: d-6123
  level: B2
  topic: Technology
  title: The tablet at the dinner table
  voices: { Marisa: female, Joaquin: male }
  sentences:
    - id: s-6123-00
      speaker: Marisa
      english: He had a complete meltdown when I took the tablet away tonight.
      korean: 오늘 저녁에 태블릿을 뺏었더니 애가 완전히 뒤집어졌어.
      notes:
        - phrase: meltdown
          meaning: 감정 폭발
          explanation: 아이가 울고불고 걷잡을 수 없게 된 상태에 흔히 써요.
    - id: s-6123-01
      speaker: Joaquin
      english: We swore we'd never be the parents who used a screen as a babysitter.
      korean: 화면에 애를 맡기는 부모는 절대 안 되겠다고 맹세했었는데.
    - id: s-6123-02
      speaker: Marisa
      english: That was before we'd tried cooking with a three-year-old hanging on one leg.
      korean: 그건 세 살짜리를 한쪽 다리에 매달고 요리해 보기 전 얘기지.
    - id: s-6123-03
      speaker: Joaquin
      english: I suspect the real culprit is that the next video starts automatically.
      korean: 진짜 원흉은 다음 영상이 자동으로 시작되는 거 아닐까 싶어.
      notes:
        - phrase: the real culprit
          meaning: 진짜 원인
          explanation: 원래 범인이라는 뜻인데 문제를 일으킨 사물이나 요인에도 써요.
    - id: s-6123-04
      speaker: Joaquin
      english: There's never a natural ending, so we always come across as the bad guys.
      korean: 자연스러운 끝이 없으니까 늘 우리가 악당처럼 보이잖아.
    - id: s-6123-05
      speaker: Marisa
      english: We're hardly setting an example, with our phones next to our plates.
      korean: 접시 옆에 폰을 두고 있으니 우리도 모범을 보인다고는 못 하지.
      notes:
        - phrase: setting an example
          meaning: 모범을 보이는
          explanation: 본보기를 '보이다'의 동사는 show가 아니라 set이에요.
    - id: s-6123-06
      speaker: Joaquin
      english: Then it's one episode while we cook, and no screens for anyone at dinner.
      korean: 그럼 요리하는 동안 한 편만 보고, 저녁 먹을 땐 누구도 화면 안 보는 거야.
    - id: s-6123-07
      speaker: Marisa
      english: Agreed, but brace yourself for a very loud week.
      korean: 좋아, 근데 아주 시끄러운 일주일이 될 테니 각오해.

- id: d-6124
  level: B2
  topic: Technology
  title: It works on my machine
  voices: { Tester: female, Developer: male }
  sentences:
    - id: s-6124-00
      speaker: Developer
      english: I can't reproduce the bug you reported, so I'm inclined to close the ticket.
      korean: 신고하신 버그가 재현이 안 돼서 이 건은 닫을까 해요.
      notes:
        - phrase: I'm inclined to
          meaning: ~하는 쪽으로 마음이 기울다
          explanation: 아직 확정은 아니라는 여지를 두고 의향을 밝혀요.
    - id: s-6124-01
      speaker: Tester
      english: You're testing on a brand-new phone with the fastest connection in the building.
      korean: 건물에서 제일 빠른 인터넷에 최신 폰으로 테스트하고 계시잖아요.
    - id: s-6124-02
      speaker: Tester
      english: Take my old one down to the parking garage and try placing an order.
      korean: 제 구형 폰을 들고 지하 주차장에 내려가서 주문을 해 보세요.
    - id: s-6124-03
      speaker: Developer
      english: Point taken, I'll leave it open until I've tried that.
      korean: 일리 있네요, 그렇게 해 볼 때까지는 열어 둘게요.

- id: d-6125
  level: B2
  topic: Technology
  title: An old post comes back
  voices: { Devon: male, Harini: female }
  sentences:
    - id: s-6125-00
      speaker: Devon
      english: I searched my own name, and the top result is a blog I wrote at fifteen.
      korean: 내 이름을 검색해 봤더니 맨 위에 열다섯 살 때 쓴 블로그가 나와.
    - id: s-6125-01
      speaker: Harini
      english: Is it actually offensive, or does it just make you cringe?
      korean: 진짜 문제 될 내용이야, 아니면 그냥 오글거리는 거야?
      notes:
        - phrase: make you cringe
          meaning: 오글거리게 하다
          explanation: cringe는 민망해서 몸이 움츠러든다는 뜻이에요.
    - id: s-6125-02
      speaker: Devon
      english: It's ninety poems about a girl who sat in front of me in chemistry.
      korean: 화학 시간에 내 앞에 앉았던 여자애에 대한 시 아흔 편이야.
    - id: s-6125-03
      speaker: Devon
      english: And I can't delete it, because the email I signed up with no longer exists.
      korean: 게다가 가입할 때 쓴 이메일이 없어져서 지울 수도 없어.
    - id: s-6125-04
      speaker: Harini
      english: The site may remove it if you can prove you were a minor at the time.
      korean: 그때 미성년자였다는 걸 증명하면 사이트에서 지워 줄 수도 있어.
    - id: s-6125-05
      speaker: Harini
      english: Failing that, you could publish enough professional material to push it down.
      korean: 그게 안 되면 일과 관련된 글을 충분히 올려서 아래로 밀어낼 수도 있고.
      notes:
        - phrase: Failing that
          meaning: 그게 안 되면
          explanation: 첫 번째 방안이 실패할 경우의 차선책을 꺼낼 때 써요.
    - id: s-6125-06
      speaker: Devon
      english: I'll write to them tonight, before any of my clients stumble across it.
      korean: 고객 중에 누가 우연히 보기 전에 오늘 밤에 사이트에 메일을 써야겠다.
      notes:
        - phrase: stumble across
          meaning: 우연히 발견하다
          explanation: 발에 걸리듯, 찾지 않았는데 마주친다는 뜻이에요.
    - id: s-6125-07
      speaker: Harini
      english: Could you possibly hold off until I've read a few?
      korean: 내가 몇 편 읽을 때까지만 좀 기다려 주면 안 될까?

- id: d-6126
  level: B2
  topic: Technology
  title: Hearing aids with an app
  voices: { Audiologist: female, Mr. Pruitt: male }
  sentences:
    - id: s-6126-00
      speaker: Audiologist
      english: According to the data, you've only been wearing these about an hour a day.
      korean: 기록을 보니 하루에 한 시간 정도만 착용하셨네요.
    - id: s-6126-01
      speaker: Mr. Pruitt
      english: I didn't realize my hearing aids would be telling on me.
      korean: 보청기가 저를 일러바칠 줄은 몰랐네요.
      notes:
        - phrase: telling on me
          meaning: 나를 일러바치는
          explanation: tell에 on이 붙으면 고자질한다는 뜻이에요. 아이들이 많이 쓰는 말이라 장난스럽게 들려요.
    - id: s-6126-02
      speaker: Mr. Pruitt
      english: In restaurants, the clatter of dishes drowns out whoever I'm talking to.
      korean: 식당에서는 그릇 부딪치는 소리에 상대방 말이 묻혀 버려요.
      notes:
        - phrase: drowns out
          meaning: 소리를 덮어 버리다
          explanation: 큰 소리가 주어이고, 묻히는 소리가 목적어예요.
    - id: s-6126-03
      speaker: Audiologist
      english: There's a setting in the app that focuses on the person facing you.
      korean: 앱에 마주 앉은 사람 소리에 집중하는 설정이 있어요.
    - id: s-6126-04
      speaker: Mr. Pruitt
      english: I'd rather not be fiddling with my phone in the middle of a meal.
      korean: 식사 도중에 폰을 만지작거리고 싶지는 않은데요.
      notes:
        - phrase: fiddling with
          meaning: ~을 만지작거리는
          explanation: 작은 것을 이리저리 계속 건드리거나 조작할 때 써요.
    - id: s-6126-05
      speaker: Audiologist
      english: In that case, I can program them to switch over automatically in noisy places.
      korean: 그러시면 시끄러운 곳에서는 자동으로 바뀌게 설정해 드릴 수 있어요.
    - id: s-6126-06
      speaker: Audiologist
      english: Your brain needs a few weeks to adjust, though, so you'd have to wear them all day.
      korean: 다만 뇌가 적응하는 데 몇 주가 필요해서 하루 종일 끼고 계셔야 해요.
    - id: s-6126-07
      speaker: Mr. Pruitt
      english: If it means hearing my granddaughter at dinner, I'll stick it out.
      korean: 저녁 자리에서 손녀 말을 들을 수 있다면 참고 해 봐야죠.

- id: d-6127
  level: B2
  topic: Technology
  title: Does this need to be an app?
  voices: { Baker: male, Developer: female }
  sentences:
    - id: s-6127-00
      speaker: Baker
      english: My nephew insists the bakery needs its own app, so what would that run me?
      korean: 조카가 빵집에 자체 앱이 있어야 한다고 우기는데, 비용이 얼마나 들까요?
      notes:
        - phrase: run me
          meaning: 내게 비용이 들다
          explanation: 미국 구어에서 run은 cost 대신 대략의 가격을 말할 때 써요.
    - id: s-6127-01
      speaker: Developer
      english: Before we talk numbers, what problem are you hoping it would solve?
      korean: 금액 얘기 전에, 앱으로 어떤 문제를 해결하고 싶으신 건가요?
    - id: s-6127-02
      speaker: Baker
      english: The phone rings off the hook with people asking whether we've sold out.
      korean: 다 팔렸는지 묻는 사람들 때문에 전화통에 불이 나요.
      notes:
        - phrase: rings off the hook
          meaning: 전화가 쉴 새 없이 울리다
          explanation: 수화기가 걸이에서 떨어질 만큼 울린다는 옛 전화기 시절의 표현이에요.
    - id: s-6127-03
      speaker: Developer
      english: I doubt many of them would download an app just to check on a croissant.
      korean: 크루아상 있는지 보려고 앱까지 받을 분은 많지 않을 것 같아요.
    - id: s-6127-04
      speaker: Developer
      english: You'd also be paying to maintain it long after the novelty wore off.
      korean: 신기함이 가신 뒤에도 한참 동안 유지비를 내셔야 하고요.
      notes:
        - phrase: the novelty wore off
          meaning: 신기함이 가셨다
          explanation: wear off는 느낌이나 약효가 서서히 사라진다는 뜻이에요.
    - id: s-6127-05
      speaker: Baker
      english: Aren't you talking yourself out of a job here?
      korean: 지금 스스로 일감을 걷어차고 계신 거 아니에요?
    - id: s-6127-06
      speaker: Developer
      english: Perhaps, but a single web page showing what's left would do the trick.
      korean: 그럴지도요, 하지만 남은 빵을 보여 주는 웹 페이지 하나면 충분해요.
    - id: s-6127-07
      speaker: Baker
      english: If I can update it with flour on my hands, you're hired.
      korean: 손에 밀가루 묻은 채로도 고칠 수 있다면 맡길게요.

- id: d-6128
  level: B2
  topic: Technology
  title: Too many ways to reach me
  voices: { Anders: male, Folake: female }
  sentences:
    - id: s-6128-00
      speaker: Anders
      english: I know you sent me the address, but I can't for the life of me remember where.
      korean: 네가 주소를 보낸 건 아는데 어디로 보냈는지 도무지 기억이 안 나.
      notes:
        - phrase: for the life of me
          meaning: 아무리 애써도
          explanation: can't와 함께 써서 기억이나 이해가 전혀 안 된다는 걸 강조해요.
    - id: s-6128-01
      speaker: Folake
      english: It was either a text, an email, or a reply to that video of yours.
      korean: 문자였거나 이메일이었거나 네 그 영상에 단 답글이었어.
    - id: s-6128-02
      speaker: Anders
      english: We have six ways of reaching each other, and things still slip through the cracks.
      korean: 서로 연락할 방법이 여섯 가지나 되는데도 빠지는 게 생기네.
      notes:
        - phrase: slip through the cracks
          meaning: 챙기지 못하고 빠지다
          explanation: 마루 틈으로 새듯 아무도 모르게 누락된다는 뜻이에요.
    - id: s-6128-03
      speaker: Folake
      english: Let's agree that anything involving a time or a place goes by text.
      korean: 시간이나 장소가 들어가는 건 무조건 문자로 하기로 하자.

- id: d-6129
  level: B2
  topic: Technology
  title: Sensors in the greenhouse
  voices: { Father: male, Nayeon: female }
  sentences:
    - id: s-6129-00
      speaker: Father
      english: I've grown peppers for forty years without a computer telling me when to water.
      korean: 난 컴퓨터가 물 줄 때를 알려 주지 않아도 40년 동안 고추를 길렀다.
    - id: s-6129-01
      speaker: Nayeon
      english: Nobody's questioning that, but the sensors can keep an eye on things while you sleep.
      korean: 그걸 의심하는 사람은 없어요. 다만 센서는 주무시는 동안에도 지켜볼 수 있잖아요.
      notes:
        - phrase: keep an eye on
          meaning: 계속 지켜보다
          explanation: 문제가 없는지 살핀다는 뜻이에요. 두 눈으로 봐도 an eye라고 해요.
    - id: s-6129-02
      speaker: Father
      english: Your sensor claims this row is fine, yet the leaves are clearly drooping.
      korean: 네 센서는 이 줄이 괜찮다는데 잎은 분명히 처져 있잖니.
    - id: s-6129-03
      speaker: Nayeon
      english: You're right, I must have placed it directly under a leaky pipe.
      korean: 맞네요, 제가 물 새는 관 바로 밑에 꽂았나 봐요.
    - id: s-6129-04
      speaker: Father
      english: That's my worry, that you'll trust the screen and stop looking at the plants.
      korean: 내 걱정이 그거야, 네가 화면만 믿고 작물은 안 보게 될까 봐.
    - id: s-6129-05
      speaker: Nayeon
      english: It's no substitute for your eyes, but it did catch the heater failing in January.
      korean: 아버지 눈을 대신하진 못하지만 1월에 난방기 고장 난 건 잡아냈잖아요.
      notes:
        - phrase: no substitute for
          meaning: ~을 대신할 수 없는
          explanation: not a보다 no를 쓰면 어림도 없다는 느낌이 강해져요.
    - id: s-6129-06
      speaker: Father
      english: I'll give you that, since we'd have lost the entire crop otherwise.
      korean: 그건 인정하마, 안 그랬으면 농사를 통째로 망쳤을 테니.
      notes:
        - phrase: I'll give you that
          meaning: 그건 인정할게
          explanation: 논쟁 중에 한 가지만큼은 상대가 맞다고 양보하는 말이에요.
    - id: s-6129-07
      speaker: Father
      english: Let it take the night shift, and you walk the rows with me every morning.
      korean: 밤에는 그 녀석한테 맡기고, 너는 아침마다 나랑 고랑을 돌자.

- id: d-6130
  level: B2
  topic: Technology
  title: Watching a stranger use our app
  voices: { Researcher: female, Mr. Dunn: male, Designer: male-2 }
  sentences:
    - id: s-6130-00
      speaker: Researcher
      english: I'd like you to book a haircut, and please think out loud as you go.
      korean: 이발 예약을 해 보시고, 하시는 동안 생각을 소리 내어 말씀해 주세요.
      notes:
        - phrase: think out loud
          meaning: 생각을 소리 내어 말하다
          explanation: 정리되지 않은 생각을 떠오르는 대로 말한다는 뜻이에요.
    - id: s-6130-01
      speaker: Mr. Dunn
      english: I should warn you that I'm not exactly tech-savvy, so this may take a while.
      korean: 미리 말씀드리는데 제가 기계에 밝은 편이 아니라 좀 걸릴 수도 있어요.
      notes:
        - phrase: tech-savvy
          meaning: 기기를 잘 다루는
          explanation: savvy는 실전 감각이 있다는 뜻이에요. 앞에 not exactly를 붙이면 완곡한 부정이 돼요.
    - id: s-6130-02
      speaker: Researcher
      english: We're testing the app rather than you, so any confusion is useful to us.
      korean: 선생님이 아니라 앱을 시험하는 거라서 헷갈리시는 건 뭐든 저희에게 도움이 돼요.
    - id: s-6130-03
      speaker: Mr. Dunn
      english: Well, I've chosen a time, but there doesn't seem to be any way to continue.
      korean: 음, 시간은 골랐는데 다음으로 넘어갈 방법이 없는 것 같네요.
    - id: s-6130-04
      speaker: Designer
      english: It's meant to be fairly self-explanatory if you look at the scissors.
      korean: 가위를 보시면 설명 없이도 웬만큼 알 수 있게 만든 건데요.
      notes:
        - phrase: self-explanatory
          meaning: 설명이 필요 없는
          explanation: 보기만 해도 뜻이나 사용법을 알 수 있다는 말이에요.
    - id: s-6130-05
      speaker: Researcher
      english: No hints, please, since you won't be sitting next to every customer.
      korean: 모든 고객 옆에 앉아 계실 건 아니니까 힌트는 주지 마세요.
    - id: s-6130-06
      speaker: Mr. Dunn
      english: Oh, I steered clear of those because I assumed they'd cut my appointment.
      korean: 아, 그건 예약을 잘라 버리는 건 줄 알고 일부러 피했어요.
      notes:
        - phrase: steered clear of
          meaning: ~을 일부러 피했다
          explanation: 배의 키를 돌려 암초를 피하듯 문제 될 것을 멀리한다는 뜻이에요.
    - id: s-6130-07
      speaker: Researcher
      english: If you'd been at home, what would you have done at this point?
      korean: 댁에 계셨다면 이 시점에서 어떻게 하셨을까요?
    - id: s-6130-08
      speaker: Mr. Dunn
      english: Frankly, I'd have given up and called the barber five minutes ago.
      korean: 솔직히 5분 전에 포기하고 이발소에 전화했을 거예요.
    - id: s-6130-09
      speaker: Designer
      english: That makes four people in a row, so I can hardly call it a fluke.
      korean: 이걸로 네 분 연속이니 우연이라고 하기는 어렵겠네요.
    - id: s-6130-10
      speaker: Designer
      english: I'll replace the scissors with a plain button that says book now.
      korean: 가위는 '지금 예약'이라고 적힌 평범한 버튼으로 바꿀게요.

- id: d-6131
  level: B2
  topic: Technology
  title: Not one number by heart
  voices: { Wyatt: male, Sabine: female }
  sentences:
    - id: s-6131-00
      speaker: Wyatt
      english: It dawned on me today that I don't know a single phone number by heart.
      korean: 외우고 있는 전화번호가 하나도 없다는 걸 오늘 문득 깨달았어.
      notes:
        - phrase: It dawned on me
          meaning: 문득 깨달았다
          explanation: 동이 트듯 그동안 몰랐던 사실이 분명해질 때 써요.
    - id: s-6131-01
      speaker: Sabine
      english: Why would you, when your phone remembers them far more reliably?
      korean: 폰이 훨씬 더 확실하게 기억해 주는데 뭐 하러 외워?
    - id: s-6131-02
      speaker: Wyatt
      english: Because it died at the station, and I couldn't even call my own wife.
      korean: 역에서 폰이 꺼졌는데 내 아내한테조차 전화를 못 걸었으니까.
    - id: s-6131-03
      speaker: Wyatt
      english: I've outsourced so much to that thing that my memory's getting rusty.
      korean: 그 물건에 너무 많은 걸 맡겨서 기억력이 녹슬고 있어.
      notes:
        - phrase: getting rusty
          meaning: 녹슬어 가는
          explanation: 한동안 안 써서 실력이 무뎌졌을 때 써요. 외국어에도 자주 붙여요.
    - id: s-6131-04
      speaker: Sabine
      english: People said much the same about writing things down, and we turned out fine.
      korean: 글로 적어 두는 걸 두고도 거의 같은 말을 했지만 우린 멀쩡하잖아.
    - id: s-6131-05
      speaker: Wyatt
      english: Maybe so, but I'd like something to fall back on when the battery goes.
      korean: 그럴지도 모르지만 배터리가 나갔을 때 기댈 데는 있었으면 해.
      notes:
        - phrase: fall back on
          meaning: 여차하면 기대다
          explanation: 주된 수단이 안 될 때 쓰는 대비책을 말해요. 저축이나 기술에도 써요.
    - id: s-6131-06
      speaker: Sabine
      english: Then learn three numbers, and I'll quiz you on them at lunch tomorrow.
      korean: 그럼 번호 세 개만 외워, 내일 점심때 내가 물어볼게.
